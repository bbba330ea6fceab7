import {NeedsAttentionScreen} from '../screens/NeedsAttentionScreen/NeedsAttentionScreen';
import {QuickActionsScreen} from '../screens/QuickActionsScreen/QuickActionsScreen';
import {formScreenOptions, RootStack} from './rootStack';

export type HomeParamList = {
  NeedsAttention: undefined;
  QuickActions: undefined;
};

export const homeScreens = (
  <RootStack.Group>
    <RootStack.Screen name="NeedsAttention" component={NeedsAttentionScreen} />
    <RootStack.Screen
      name="QuickActions"
      component={QuickActionsScreen}
      options={formScreenOptions}
    />
  </RootStack.Group>
);
