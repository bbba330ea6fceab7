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

/** A longer amount would wrap inside a badge, 320 points wide at font scale 1.3. */
const MAX_BADGE_CENTAVOS = 9_999_999;

interface PaymentStatus {
  badge: BadgeProps;
  /** A shortfall that is too long for the badge. */
  shortCentavos?: number;
}

export interface ParticipantItem extends PaymentStatus {
  person: PersonSummary;
  subtitle: string;
  /** False once the person has paid the whole cycle. */
  canContribute: boolean;
}

/** A shortfall includes what is left of earlier rounds. */
function getPaymentStatus(
  participant: ClubParticipant,
  cycle: ClubCycle,
  today: CalendarDate,
): PaymentStatus {
  const {roundDueCentavos, paidCentavos} = participant;
  const round = getDueRound(cycle);
  const unpaidCentavos = getUnpaidCentavos(participant, round.number);
  if (unpaidCentavos === 0) {
    const isAhead = paidCentavos > roundDueCentavos * round.number;
    const label = i18n.t(`clubs:status.${isAhead ? 'ahead' : 'paid'}`);
    return {badge: {label, tone: 'positive'}};
  }
  if (unpaidCentavos === roundDueCentavos) {
    const tone = round.date <= today ? 'negative' : 'neutral';
    return {badge: {label: i18n.t('clubs:status.unpaid'), tone}};
  }
  const tone = unpaidCentavos > roundDueCentavos ? 'negative' : 'warning';
  if (unpaidCentavos > MAX_BADGE_CENTAVOS) {
    const label = i18n.t('clubs:status.shortWithoutAmount');
    return {badge: {label, tone}, shortCentavos: unpaidCentavos};
  }
  const amount = formatCentavos(unpaidCentavos);
  return {badge: {label: i18n.t('clubs:status.short', {amount}), tone}};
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
      ...getPaymentStatus(participant, cycle, today),
      canContribute: getUnpaidCentavos(participant, cycle.rounds.length) > 0,
    };
  });
}
