import {useAppDispatch, useAppSelector} from '../store/hooks';
import {preferencesChanged, type Preferences} from '../store/preferencesSlice';

export interface PreferenceControls extends Preferences {
  setTheme: (theme: Preferences['theme']) => void;
  setLanguage: (language: Preferences['language']) => void;
}

/** The settings of this device. They outlive a sign-out. */
export function usePreferences(): PreferenceControls {
  const dispatch = useAppDispatch();
  return {
    ...useAppSelector(state => state.preferences),
    setTheme: theme => dispatch(preferencesChanged({theme})),
    setLanguage: language => dispatch(preferencesChanged({language})),
  };
}
