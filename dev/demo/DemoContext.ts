import type {Space} from '../../src/api/generated';
import type {SignedInUser} from '../signUp';
import type {DemoUserName} from '../testLogins';

export type DemoAccountName = 'cash' | 'gcash' | 'bank' | 'card';

export interface DemoSpace<
  MemberName extends DemoUserName = 'tess',
> extends Space {
  /** The opening date of the accounts: no entry is older. */
  startDate: string;
  accountIds: Record<DemoAccountName, string>;
  /** By English category name. */
  categoryIds: Record<string, string>;
  /** The person id of each member in this space. */
  personIds: Record<MemberName, string>;
}

/** What the demo's features share. Tess manages all three spaces. */
export interface DemoContext {
  users: Record<DemoUserName, SignedInUser>;
  personal: DemoSpace;
  eatery: DemoSpace<'tess' | 'marco' | 'ana' | 'liza'>;
  family: DemoSpace<'tess' | 'marco'>;
}
