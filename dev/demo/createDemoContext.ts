import type {Role, Space} from '../../src/api/generated';
import {addMember, createGroup} from '../builders';
import {signUp, type SignedInUser} from '../signUp';
import type {Stack} from '../stack';
import {TEST_LOGINS} from '../testLogins';
import type {DemoContext} from './DemoContext';

export async function createDemoContext(stack: Stack): Promise<DemoContext> {
  const [tess, marco, ana, liza, rico] = await Promise.all(
    Object.values(TEST_LOGINS).map(login => signUp(stack, login)),
  );
  const personal = tess.personalSpace;
  const eatery = await createGroup(tess, 'Tess’s Eatery', 'business');
  const family = await createGroup(tess, 'Family', 'family');

  async function addPerson(
    space: Space,
    user: SignedInUser,
    role: Role,
  ): Promise<string> {
    return (await addMember(tess, space, user, role)).personId;
  }

  return {
    users: {tess, marco, ana, liza, rico},
    personal: {...personal, personIds: {tess: personal.personId}},
    eatery: {
      ...eatery,
      personIds: {
        tess: eatery.personId,
        marco: await addPerson(eatery, marco, 'manage'),
        ana: await addPerson(eatery, ana, 'add'),
        liza: await addPerson(eatery, liza, 'view'),
      },
    },
    family: {
      ...family,
      personIds: {
        tess: family.personId,
        marco: await addPerson(family, marco, 'add'),
      },
    },
  };
}
