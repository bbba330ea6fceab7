import {useCallback, useEffect, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppState} from 'react-native';

import {Banner} from '../components/molecules/Banner';
import {useAlerts} from '../hooks/useAlerts';
import {useServices} from '../services/ServicesContext';

/** Explains why reminders will not arrive, or may be late, and opens the setting that fixes it. */
export function PermissionBanner(): ReactElement | null {
  const {t} = useTranslation('inbox');
  const {device, notificationPresenter, reminderScheduler} = useServices();
  const summary = useAlerts();
  const [problem, setProblem] = useState<'denied' | 'inexact'>();

  const checkSettings = useCallback(async () => {
    const permission = await notificationPresenter.getPermission();
    const isInexact =
      permission === 'granted' &&
      !(await reminderScheduler.canUseExactAlarms());
    setProblem(
      permission === 'denied' ? 'denied' : isInexact ? 'inexact' : undefined,
    );
  }, [notificationPresenter, reminderScheduler]);

  // A new summary can have caused the system's prompt; the settings change outside the app.
  useEffect(() => {
    checkSettings();
    const subscription = AppState.addEventListener('change', checkSettings);
    return () => subscription.remove();
  }, [checkSettings, summary]);

  if (!problem || (problem === 'inexact' && !summary?.upcomingReminders[0])) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon={problem === 'denied' ? 'bell-off-outline' : 'alarm'}
      message={t(`permission.${problem}`)}
      actionLabel={t('permission.openSettings')}
      onPress={() =>
        problem === 'denied'
          ? device.openAppSettings()
          : reminderScheduler.openExactAlarmSettings()
      }
    />
  );
}
