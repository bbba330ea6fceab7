import type {
  ClubCycle,
  ClubParticipant,
  ClubRound,
  SavingsClub,
} from '../api/generated';
import {getMultiplier} from '../store/queue/pendingIds';
import type {QueuedOperation} from '../store/queue/types';
import {sumCentavos} from './money';

/** The first round with no payout; undefined once all are paid out. */
export function findCurrentRound({rounds}: ClubCycle): ClubRound | undefined {
  return rounds.find(({payoutEntryId}) => payoutEntryId === null);
}

/** The round through which contributions are due: the current one, or else the last. */
export function getDueRound(cycle: ClubCycle): ClubRound {
  return findCurrentRound(cycle) ?? cycle.rounds[cycle.rounds.length - 1];
}

/** What the person has yet to pay for rounds 1 to `roundNumber`. */
export function getUnpaidCentavos(
  {roundDueCentavos, paidCentavos}: ClubParticipant,
  roundNumber: number,
): number {
  return Math.max(0, roundDueCentavos * roundNumber - paidCentavos);
}

export function sumUnpaidCentavos(
  {participants}: ClubCycle,
  roundNumber: number,
): number {
  return sumCentavos(
    participants.map(participant =>
      getUnpaidCentavos(participant, roundNumber),
    ),
  );
}

/** The part of all contributions that belongs to the round. They pay the earliest rounds first. */
export function getCollectedCentavos(
  cycle: ClubCycle,
  roundNumber: number,
): number {
  const unpaidCentavos =
    sumUnpaidCentavos(cycle, roundNumber) -
    sumUnpaidCentavos(cycle, roundNumber - 1);
  return cycle.payoutCentavos - unpaidCentavos;
}

export function findParticipant(
  {participants}: ClubCycle,
  personId: string | null | undefined,
): ClubParticipant | undefined {
  return participants.find(({person}) => person.id === personId);
}

function addToTotal(
  cycle: ClubCycle,
  personId: string,
  total: 'paidCentavos' | 'receivedCentavos',
  centavos: number,
): ClubCycle {
  const participants = cycle.participants.map(participant =>
    participant.person.id === personId
      ? {...participant, [total]: participant[total] + centavos}
      : participant,
  );
  return {...cycle, participants};
}

function applyOperation(
  cycle: ClubCycle,
  {id, request: {endpoint, args}}: QueuedOperation,
  multiplier: number,
): ClubCycle {
  if (endpoint === 'createClubContribution' && args.cycleId === cycle.id) {
    const {personId, amountCentavos} = args.clubContributionRequest;
    const centavos = multiplier * amountCentavos;
    return addToTotal(cycle, personId, 'paidCentavos', centavos);
  }
  if (endpoint === 'createClubPayout' && args.cycleId === cycle.id) {
    const {roundNumber, personId} = args.clubPayoutRequest.slot;
    const payoutEntryId = multiplier > 0 ? id : null;
    const rounds = cycle.rounds.map(round =>
      round.number === roundNumber ? {...round, payoutEntryId} : round,
    );
    const centavos = multiplier * cycle.payoutCentavos;
    return addToTotal(
      {...cycle, rounds},
      personId,
      'receivedCentavos',
      centavos,
    );
  }
  return cycle;
}

/** Counts each unsent contribution and payout exactly once. */
export function applyPendingToClub(
  club: SavingsClub,
  operations: QueuedOperation[],
): SavingsClub {
  let {cycle} = club;
  for (const operation of operations) {
    const multiplier = getMultiplier(operation, club);
    if (cycle && multiplier !== 0) {
      cycle = applyOperation(cycle, operation, multiplier);
    }
  }
  return {...club, cycle};
}
