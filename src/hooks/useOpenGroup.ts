import {StackActions, useNavigation} from '@react-navigation/native';

import {useLazyListSpacesQuery} from '../api/generated';
import {useSpaces} from './useSpaces';

/** Returns a function that shows the Home of a group that the user has just joined. */
export function useOpenGroup(): (spaceId: string) => Promise<void> {
  const navigation = useNavigation();
  const {selectSpace} = useSpaces();
  const [fetchSpaces] = useLazyListSpacesQuery();
  return async spaceId => {
    await fetchSpaces();
    selectSpace(spaceId);
    navigation.dispatch(StackActions.popTo('Tabs', {screen: 'Home'}));
  };
}
