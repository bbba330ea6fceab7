import type {
  ClubCycle,
  ClubParticipant,
  PersonSummary,
} from '../../api/generated';
import type {BadgeProps} from '../../components/atoms/Badge';
import {i18n} from '../../i18n/i18n';
import type {QueuedOperation} from '../../store/queue/types';
import {
  findCurrentRound,
  getDueRound,
  getUnpaidCentavos,
} from '../../utils/clubRounds';
import type {CalendarDate} from '../../utils/dates';
import {formatCentavos} from '../../utils/money';

export interface ParticipantItem {
  person: PersonSummary;
  subtitle: string;
  badge: BadgeProps;
  /** False once the person has paid the whole cycle. */
  canContribute: boolean;
}

/** A shortfall includes what is left of earlier rounds. */
function getBadge(
  participant: ClubParticipant,
  cycle: ClubCycle,
  today: CalendarDate,
): BadgeProps {
  const {roundDueCentavos, paidCentavos} = participant;
  const round = getDueRound(cycle);
  const unpaidCentavos = getUnpaidCentavos(participant, round.number);
  if (unpaidCentavos === 0) {
    const isAhead = paidCentavos > roundDueCentavos * round.number;
    return {
      label: i18n.t(`clubs:status.${isAhead ? 'ahead' : 'paid'}`),
      tone: 'positive',
    };
  }
  if (unpaidCentavos === roundDueCentavos) {
    return {
      label: i18n.t('clubs:status.unpaid'),
      tone: round.date <= today ? 'negative' : 'neutral',
    };
  }
  return {
    label: i18n.t('clubs:status.short', {
      amount: formatCentavos(unpaidCentavos),
    }),
    tone: unpaidCentavos > roundDueCentavos ? 'negative' : 'warning',
  };
}

/** Names the person's next round, or else the last that they received. */
function describeSlots(personId: string, cycle: ClubCycle): string {
  const rounds = cycle.rounds.filter(
    ({recipient}) => recipient.id === personId,
  );
  const nextRound = rounds.find(({payoutEntryId}) => !payoutEntryId);
  const {number} = nextRound ?? rounds[rounds.length - 1];
  const openKey =
    number === findCurrentRound(cycle)?.number ? 'current' : 'future';
  const description = i18n.t(`clubs:slot.${nextRound ? openKey : 'received'}`, {
    number,
  });
  return rounds.length > 1
    ? `${description} · ${i18n.t('clubs:slot.count', {count: rounds.length})}`
    : description;
}

function hasUnsentContribution(
  personId: string,
  operations: QueuedOperation[],
): boolean {
  return operations.some(
    ({request, status, isUndone}) =>
      status === 'queued' &&
      !isUndone &&
      request.endpoint === 'createClubContribution' &&
      request.args.clubContributionRequest.personId === personId,
  );
}

export function buildParticipantItems(
  cycle: ClubCycle,
  operations: QueuedOperation[],
  today: CalendarDate,
): ParticipantItem[] {
  return cycle.participants.map(participant => {
    const {person} = participant;
    const slots = describeSlots(person.id, cycle);
    return {
      person,
      subtitle: hasUnsentContribution(person.id, operations)
        ? `${slots} · ${i18n.t('pending')}`
        : slots,
      badge: getBadge(participant, cycle, today),
      canContribute: getUnpaidCentavos(participant, cycle.rounds.length) > 0,
    };
  });
}
