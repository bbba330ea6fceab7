import {createGroup} from '../builders';
import {signUp} from '../signUp';
import type {Stack} from '../stack';
import {TEST_LOGINS} from '../testLogins';
import type {DemoContext} from './DemoContext';

export async function createDemoContext(stack: Stack): Promise<DemoContext> {
  const [tess, marco, ana, liza, rico] = await Promise.all(
    Object.values(TEST_LOGINS).map(login => signUp(stack, login)),
  );
  return {
    users: {tess, marco, ana, liza, rico},
    personal: tess.personalSpace,
    eatery: await createGroup(tess, 'Tess’s Eatery', 'business'),
    family: await createGroup(tess, 'Family', 'family'),
  };
}
