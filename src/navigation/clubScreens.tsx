import {ClubCycleScreen} from '../screens/ClubCycleScreen/ClubCycleScreen';
import {ClubContributionScreen} from '../screens/ClubPaymentScreen/ClubContributionScreen';
import {ClubPayoutScreen} from '../screens/ClubPaymentScreen/ClubPayoutScreen';
import type {
  ContributionValues,
  PaymentValues,
} from '../screens/ClubPaymentScreen/schemas';
import {ClubSetupScreen} from '../screens/ClubSetupScreen/ClubSetupScreen';
import {SavingsClubScreen} from '../screens/SavingsClubScreen/SavingsClubScreen';
import {formScreenOptions, RootStack} from './rootStack';

export type ClubCycleTab = 'rounds' | 'totals';

/** `postingId` is the id of the refused entry that a form corrects. */
export type ClubParamList = {
  SavingsClub: undefined;
  ClubCycle: {cycleId: string; tab?: ClubCycleTab};
  ClubSetup: undefined;
  ClubContribution: {prefill?: Partial<ContributionValues>; postingId?: string};
  ClubPayout: {
    roundNumber: number;
    prefill?: PaymentValues;
    postingId?: string;
  };
};

export const clubScreens = (
  <RootStack.Group>
    <RootStack.Screen name="SavingsClub" component={SavingsClubScreen} />
    <RootStack.Screen name="ClubCycle" component={ClubCycleScreen} />
    <RootStack.Group screenOptions={formScreenOptions}>
      <RootStack.Screen name="ClubSetup" component={ClubSetupScreen} />
      <RootStack.Screen
        name="ClubContribution"
        component={ClubContributionScreen}
      />
      <RootStack.Screen name="ClubPayout" component={ClubPayoutScreen} />
    </RootStack.Group>
  </RootStack.Group>
);
