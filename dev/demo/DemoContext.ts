import type {Space} from '../../src/api/generated';
import type {SignedInUser} from '../signUp';
import type {DemoUserName} from '../testLogins';

/** What the demo's features share. Tess manages all three spaces. */
export interface DemoContext {
  users: Record<DemoUserName, SignedInUser>;
  personal: Space;
  eatery: Space;
  family: Space;
}
