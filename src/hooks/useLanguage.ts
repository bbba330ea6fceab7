import {selectLanguage} from '../i18n/i18n';
import type {Language} from '../i18n/resources';
import {useServices} from '../services/ServicesContext';
import {usePreferences} from './usePreferences';

/** The chosen language, or the phone's when none is chosen. */
export function useLanguage(): Language {
  const {device} = useServices();
  return usePreferences().language ?? selectLanguage(device.getLocale());
}
