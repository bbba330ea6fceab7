import {api, type Alerts} from '../api/generated';

/** The latest alerts. `NotificationSync` keeps them up to date. */
export function useAlerts(): Alerts | undefined {
  return api.endpoints.getAlerts.useQueryState(undefined).currentData;
}
