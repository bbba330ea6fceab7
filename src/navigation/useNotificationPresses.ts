import {StackActions, useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';

import {useOpenNotification} from '../hooks/useOpenNotification';
import {useServices} from '../services/ServicesContext';

/** Opens the subject of a pressed system notification. Call it from the screen of the tabs. */
export function useNotificationPresses(): void {
  const navigation = useNavigation();
  const {notificationPresenter} = useServices();
  const openNotification = useOpenNotification();
  useEffect(
    () =>
      notificationPresenter.onPress(async target => {
        // A press that started the app arrives while the navigator is still mounting.
        await Promise.resolve();
        navigation.dispatch(StackActions.popTo('Tabs'));
        // An unsaved form stays open to ask, and must not end up in another space.
        if (navigation.isFocused()) {
          await openNotification(target);
        }
      }),
    [navigation, notificationPresenter, openNotification],
  );
}
