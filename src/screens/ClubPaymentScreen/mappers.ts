import type {
  ClubCycle,
  ClubParticipant,
  ClubRound,
  PersonSummary,
} from '../../api/generated';
import type {Posting} from '../../hooks/usePosting';
import {i18n} from '../../i18n/i18n';
import {
  findParticipant,
  getDueRound,
  getUnpaidCentavos,
} from '../../utils/clubRounds';
import {formatCentavos} from '../../utils/money';
import type {
  ContributionValues,
  ValidContribution,
  ValidPayment,
} from './schemas';

export interface AmountSuggestion {
  name: 'due' | 'nextRound' | 'wholeCycle';
  centavos: number;
}

/** Prefers the user, among the people who are behind, or else among those who can pay ahead. */
export function findDefaultPayer(
  cycle: ClubCycle,
  ownPersonId: string,
): ClubParticipant {
  const candidates = [
    findParticipant(cycle, ownPersonId) ?? [],
    cycle.participants,
  ].flat();
  const [payer = candidates[0]] = [
    getDueRound(cycle).number,
    cycle.rounds.length,
  ].flatMap(roundNumber =>
    candidates.filter(
      candidate => getUnpaidCentavos(candidate, roundNumber) > 0,
    ),
  );
  return payer;
}

/** Distinct amounts that end on a whole round, smallest first. */
export function listAmountSuggestions(
  participant: ClubParticipant,
  cycle: ClubCycle,
): AmountSuggestion[] {
  const dueRoundNumber = getDueRound(cycle).number;
  const paidRoundCount = Math.floor(
    participant.paidCentavos / participant.roundDueCentavos,
  );
  const nextRoundNumber = Math.max(dueRoundNumber, paidRoundCount) + 1;
  const targets = [
    ['due', dueRoundNumber],
    ['nextRound', Math.min(nextRoundNumber, cycle.rounds.length)],
    ['wholeCycle', cycle.rounds.length],
  ] as const;
  return targets
    .map(([name, roundNumber]) => ({
      name,
      centavos: getUnpaidCentavos(participant, roundNumber),
    }))
    .filter(
      ({centavos}, index, all) => centavos > (all[index - 1]?.centavos ?? 0),
    );
}

/** What saving a contribution of `amountCentavos` does; null for an amount that is refused. */
export function describeContribution(
  participant: ClubParticipant,
  cycle: ClubCycle,
  amountCentavos: number,
  lender: PersonSummary | undefined,
): string | null {
  if (
    amountCentavos <= 0 ||
    amountCentavos > getUnpaidCentavos(participant, cycle.rounds.length)
  ) {
    return null;
  }
  const {name} = participant.person;
  const shortCentavos =
    getUnpaidCentavos(participant, getDueRound(cycle).number) - amountCentavos;
  const number = Math.floor(
    (participant.paidCentavos + amountCentavos) / participant.roundDueCentavos,
  );
  const result =
    shortCentavos > 0
      ? i18n.t('clubs:contribution.stillShort', {
          name,
          amount: formatCentavos(shortCentavos),
        })
      : i18n.t('clubs:contribution.paidThrough', {name, number});
  const loan =
    lender &&
    i18n.t('clubs:contribution.loan', {
      name,
      lenderName: lender.name,
      amount: formatCentavos(amountCentavos),
    });
  return loan ? `${result} ${loan}` : result;
}

function buildTransfer(
  {accountId, note, date}: ValidPayment,
  person: PersonSummary,
  direction: 'in' | 'out',
  amountCentavos: number,
): Posting['entry'] {
  const lines = [{accountId, direction, amountCentavos}];
  return {type: 'transfer', amountCentavos, date, note, person, lines};
}

export function buildContributionPosting(
  {amount: amountCentavos, ...details}: ValidContribution,
  prefill: ContributionValues,
  person: PersonSummary,
  path: {spaceId: string; cycleId: string},
): Posting {
  return {
    entry: buildTransfer(details, person, 'in', amountCentavos),
    buildRequest: fields => ({
      endpoint: 'createClubContribution',
      args: {
        ...path,
        clubContributionRequest: {...fields, ...details, amountCentavos},
      },
    }),
    editRoute: {name: 'ClubContribution', params: {prefill}},
    savedMessage: i18n.t('clubs:contribution.saved', {
      name: person.name,
      amount: formatCentavos(amountCentavos),
    }),
  };
}

export function buildPayoutPosting(
  payment: ValidPayment,
  {id: cycleId, payoutCentavos}: ClubCycle,
  {number: roundNumber, recipient}: ClubRound,
  spaceId: string,
): Posting {
  const slot = {roundNumber, personId: recipient.id};
  return {
    entry: buildTransfer(payment, recipient, 'out', payoutCentavos),
    buildRequest: fields => ({
      endpoint: 'createClubPayout',
      args: {
        spaceId,
        cycleId,
        clubPayoutRequest: {...fields, ...payment, slot},
      },
    }),
    editRoute: {name: 'ClubPayout', params: {roundNumber, prefill: payment}},
    savedMessage: i18n.t('clubs:payout.saved', {
      name: recipient.name,
      amount: formatCentavos(payoutCentavos),
    }),
  };
}
