import type {LinkingOptions} from '@react-navigation/native';

import type {RootStackParamList} from './rootStack';

export const linking: LinkingOptions<RootStackParamList> = {
  prefixes: ['kaha://'],
  config: {initialRouteName: 'Tabs', screens: {InviteLink: 'join/:token'}},
};
