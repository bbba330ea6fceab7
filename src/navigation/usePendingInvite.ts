import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';

import {useServices} from '../services/ServicesContext';
import {takePendingInvite} from '../store/pendingInvite';

/** Opens the invite whose link arrived before sign-in. Call it once the user is signed in. */
export function usePendingInvite(): void {
  const navigation = useNavigation();
  const {storage} = useServices();
  useEffect(() => {
    takePendingInvite(storage).then(token => {
      if (token) {
        navigation.navigate('JoinInvite', {token});
      }
    });
  }, [navigation, storage]);
}
