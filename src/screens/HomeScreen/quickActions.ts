import type {QuickAction} from '../../api/generated';
import type {IconName} from '../../components/atoms/Icon';
import type {CurrentSpace} from '../../hooks/useCurrentSpace';
import type {AppRoute} from '../../navigation/appRoute';
import {ENTRY_TYPE_ICONS} from '../../utils/entryTypes';

export const MAX_QUICK_ACTION_COUNT = 6;

export const QUICK_ACTION_ICONS: Record<QuickAction, IconName> = {
  ...ENTRY_TYPE_ICONS,
  pay_day: ENTRY_TYPE_ICONS.payroll,
};

export interface QuickActionDefinition {
  action: QuickAction;
  route: AppRoute;
  /** Omitted when every space and every role that can add entries has the action. */
  isAvailable?: (currentSpace: CurrentSpace) => boolean;
}

const QUICK_ACTIONS: QuickActionDefinition[] = [
  {action: 'sale', route: {name: 'EntryEditor', params: {type: 'sale'}}},
  {action: 'expense', route: {name: 'EntryEditor', params: {type: 'expense'}}},
  {
    action: 'transfer',
    route: {name: 'EntryEditor', params: {type: 'transfer'}},
  },
  {action: 'bill', route: {name: 'EntryEditor', params: {type: 'bill'}}},
  {
    action: 'receivable',
    route: {name: 'EntryEditor', params: {type: 'receivable'}},
  },
  {action: 'loan', route: {name: 'LoanEditor'}},
  {
    action: 'pay_day',
    route: {name: 'TeamPay'},
    isAvailable: ({isGroup}) => isGroup,
  },
];

export function listAvailableQuickActions(
  currentSpace: CurrentSpace,
): QuickActionDefinition[] {
  return QUICK_ACTIONS.filter(
    ({isAvailable}) =>
      currentSpace.canAdd && (isAvailable?.(currentSpace) ?? true),
  );
}

/** The definitions of `actions` in that order, without those that the user cannot use. */
export function resolveQuickActions(
  actions: QuickAction[],
  currentSpace: CurrentSpace,
): QuickActionDefinition[] {
  const definitions = listAvailableQuickActions(currentSpace);
  return actions.flatMap(
    action =>
      definitions.find(definition => definition.action === action) ?? [],
  );
}
