import type {AccountKind, Role, Space} from '../../src/api/generated';
import {addMember, createAccount, createGroup} from '../builders';
import {getMonthDate} from '../dates';
import {signUp, type SignedInUser} from '../signUp';
import type {Stack} from '../stack';
import {TEST_LOGINS} from '../testLogins';
import type {DemoAccountName, DemoContext, DemoSpace} from './DemoContext';

const PAST_MONTH_COUNT = 3;

async function setUpSpace(
  manager: SignedInUser,
  space: Space,
  openingPesos: Record<DemoAccountName, number>,
): Promise<Omit<DemoSpace, 'personIds'>> {
  const startDate = getMonthDate(-PAST_MONTH_COUNT, 1);

  function openAccount(
    name: string,
    kind: AccountKind,
    pesos: number,
  ): Promise<string> {
    return createAccount(manager, space, {
      name,
      kind,
      openingBalanceCentavos: pesos * 100,
      openingDate: startDate,
    });
  }

  const categories = await manager.api.listCategories({spaceId: space.id});
  return {
    ...space,
    startDate,
    accountIds: {
      cash: await openAccount('Cash', 'cash', openingPesos.cash),
      gcash: await openAccount('GCash', 'ewallet', openingPesos.gcash),
      bank: await openAccount('BPI', 'bank', openingPesos.bank),
      card: await openAccount('BPI Card', 'credit', openingPesos.card),
    },
    categoryIds: Object.fromEntries(categories.map(({name, id}) => [name, id])),
  };
}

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
    personal: {
      ...(await setUpSpace(tess, personal, {
        cash: 4500,
        gcash: 2200,
        bank: 38_000,
        card: 3200,
      })),
      personIds: {tess: personal.personId},
    },
    eatery: {
      ...(await setUpSpace(tess, eatery, {
        cash: 15_000,
        gcash: 14_000,
        bank: 25_000,
        card: 2400,
      })),
      personIds: {
        tess: eatery.personId,
        marco: await addPerson(eatery, marco, 'manage'),
        ana: await addPerson(eatery, ana, 'add'),
        liza: await addPerson(eatery, liza, 'view'),
      },
    },
    family: {
      ...(await setUpSpace(tess, family, {
        cash: 6000,
        gcash: 3500,
        bank: 15_000,
        card: 0,
      })),
      personIds: {
        tess: family.personId,
        marco: await addPerson(family, marco, 'add'),
      },
    },
  };
}
