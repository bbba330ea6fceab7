import axios from 'axios';

import type {Alerts} from '../api/generated';
import {i18n, selectLanguage} from '../i18n/i18n';
import type {Services} from '../services/Services';
import {JsonStorage} from '../store/JsonStorage';
import {PREFERENCES_ITEM} from '../store/storageItems';
import {
  clearSystemNotifications,
  syncSystemNotifications,
} from './systemNotifications';

/** iOS allows a background fetch about 30 seconds. */
const REQUEST_TIMEOUT_MS = 15_000;

/** The periodic task. It uses no store, because Android runs it with no app mounted. */
export async function fetchAlertsInBackground(
  services: Services,
): Promise<void> {
  const {apiUrl, device, storage, tokenStore} = services;
  const token = await tokenStore.getToken();
  if (!token) {
    return;
  }
  const response = await axios.get<Alerts>(`${apiUrl}/me/alerts`, {
    headers: {Authorization: `Bearer ${token}`},
    timeout: REQUEST_TIMEOUT_MS,
    validateStatus: status => status === 200 || status === 401,
  });
  const preferences = await new JsonStorage(storage).read(PREFERENCES_ITEM);
  await i18n.changeLanguage(
    preferences?.language ?? selectLanguage(device.getLocale()),
  );
  // The user may have signed out during the request.
  if (token !== (await tokenStore.getToken())) {
    return;
  }
  await (response.status === 401
    ? clearSystemNotifications(services)
    : syncSystemNotifications(services, response.data));
}
