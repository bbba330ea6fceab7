import type {Space} from '../../src/api/generated';
import type {SignedInUser} from '../signUp';
import type {DemoUserName} from '../testLogins';

export interface DemoSpace<MemberName extends DemoUserName> extends Space {
  /** The person id of each member in this space. */
  personIds: Record<MemberName, string>;
}

/** What the demo's features share. Tess manages all three spaces. */
export interface DemoContext {
  users: Record<DemoUserName, SignedInUser>;
  personal: DemoSpace<'tess'>;
  eatery: DemoSpace<'tess' | 'marco' | 'ana' | 'liza'>;
  family: DemoSpace<'tess' | 'marco'>;
}
