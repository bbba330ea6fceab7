import type {
  LoanOverview,
  LoanPair,
  PersonSummary,
  Space,
} from '../../api/generated';
import type {ColorName} from '../../constants/colors';
import {i18n} from '../../i18n/i18n';
import type {CalendarDate} from '../../utils/dates';
import {
  findNextDueDate,
  getPairKey,
  listDebts,
  listOpenDebts,
  type PairKey,
} from '../../utils/loanPairs';
import {
  describeDebt,
  describeDueDate,
  getSpaceNoun,
  namePair,
} from '../../utils/loanWording';

export interface PairRowModel {
  key: string;
  pairKey: PairKey;
  /** Set on a row that belongs to another space. */
  groupId?: string;
  firstPerson: PersonSummary;
  secondPerson: PersonSummary | null;
  title: string;
  subtitle: string;
  isOverdue: boolean;
  /** Null when the pair is settled. */
  amountCentavos: number | null;
  amountColor: ColorName;
  amountCaption?: string;
}

export interface LoansViewModel {
  labels: {owedToSpace: string; owedBySpace: string; withSpace: string};
  spaceRows: PairRowModel[];
  memberRows: PairRowModel[];
  groupRows: PairRowModel[];
  settledRows: PairRowModel[];
}

function describeStatus(
  pair: LoanPair,
  today: CalendarDate,
): Pick<PairRowModel, 'subtitle' | 'isOverdue'> {
  const dueDate = findNextDueDate(pair);
  const {label, isOverdue} = describeDueDate(dueDate, today);
  const loanCount =
    pair.personDebt.openLoanCount + pair.otherDebt.openLoanCount;
  const loanSummary =
    listOpenDebts(pair).length > 1
      ? i18n.t('loans:overview.bothWays')
      : i18n.t('loans:overview.loanCount', {count: loanCount});
  return {
    subtitle: dueDate || loanCount === 1 ? label : loanSummary,
    isOverdue,
  };
}

function mapPair(pair: LoanPair, today: CalendarDate): PairRowModel {
  return {
    key: [pair.person.id, pair.otherPerson?.id].join(),
    pairKey: getPairKey(pair),
    firstPerson: pair.person,
    secondPerson: pair.otherPerson,
    title: namePair(pair),
    ...describeStatus(pair, today),
    amountCentavos: Math.abs(pair.netCentavos),
    amountColor: 'text',
  };
}

function getAmountCaption(netCentavos: number, {purpose}: Space): string {
  if (netCentavos === 0) {
    return i18n.t('loans:overview.even');
  }
  if (netCentavos > 0) {
    return i18n.t(`loans:overview.${purpose ? 'personOwes' : 'personOwesYou'}`);
  }
  return i18n.t(`loans:overview.${purpose ? 'personIsOwed' : 'youOwePerson'}`);
}

function mapSpacePair(
  pair: LoanPair,
  space: Space,
  today: CalendarDate,
): PairRowModel {
  return {
    ...mapPair(pair, today),
    amountColor: pair.netCentavos > 0 ? 'positive' : 'text',
    amountCaption: getAmountCaption(pair.netCentavos, space),
  };
}

function mapMemberPair(
  pair: LoanPair,
  space: Space,
  today: CalendarDate,
): PairRowModel {
  const [debt] = listDebts(pair);
  return {
    ...mapPair(pair, today),
    ...(pair.netCentavos !== 0 && {
      title: describeDebt(debt, space),
      firstPerson: debt.borrower ?? pair.person,
      secondPerson: debt.lender,
    }),
  };
}

function mapGroupPair(
  pair: LoanPair,
  group: Space,
  today: CalendarDate,
): PairRowModel {
  const row = mapPair(pair, today);
  const [debt] = listDebts(pair);
  const otherParty =
    pair.person.id === group.personId ? pair.otherPerson : pair.person;
  return {
    ...row,
    key: `${group.id},${row.key}`,
    groupId: group.id,
    firstPerson: otherParty ?? {id: group.id, name: group.name, photoUrl: null},
    secondPerson: null,
    title: describeDebt(debt, {
      purpose: group.purpose,
      readerId: group.personId,
    }),
    subtitle: `${group.name} · ${row.subtitle}`,
    amountColor: debt.lender?.id === group.personId ? 'positive' : 'text',
  };
}

function getLabels({purpose}: Space): LoansViewModel['labels'] {
  if (!purpose) {
    return {
      owedToSpace: i18n.t('loans:overview.owedToYou'),
      owedBySpace: i18n.t('loans:overview.owedByYou'),
      withSpace: i18n.t('loans:overview.withYou'),
    };
  }
  const values = {space: getSpaceNoun(purpose)};
  return {
    owedToSpace: i18n.t('loans:overview.owedToSpace', values),
    owedBySpace: i18n.t('loans:overview.owedBySpace', values),
    withSpace: i18n.t('loans:overview.withSpace', values),
  };
}

export function mapOverview(
  {openPairs, settledPairs, groupPairs}: LoanOverview,
  space: Space,
  spaces: Space[],
  today: CalendarDate,
): LoansViewModel {
  return {
    labels: getLabels(space),
    spaceRows: openPairs
      .filter(pair => !pair.otherPerson)
      .map(pair => mapSpacePair(pair, space, today)),
    memberRows: openPairs
      .filter(pair => pair.otherPerson)
      .map(pair => mapMemberPair(pair, space, today)),
    // A cached overview can still name a group that the user has left.
    groupRows: groupPairs.flatMap(({spaceId, pair}) => {
      const group = spaces.find(({id}) => id === spaceId);
      return group ? mapGroupPair(pair, group, today) : [];
    }),
    settledRows: settledPairs.map(pair => ({
      ...mapPair(pair, today),
      subtitle: i18n.t('loans:overview.settledRow'),
      amountCentavos: null,
    })),
  };
}
