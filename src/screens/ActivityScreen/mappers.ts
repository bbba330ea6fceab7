import type {ActivityEvent, ActivityKind} from '../../api/generated';
import type {IconName} from '../../components/atoms/Icon';
import type {PagedSection} from '../../components/organisms/PagedList';
import type {Tone} from '../../constants/colors';
import {i18n} from '../../i18n/i18n';
import {formatTime} from '../../utils/dates';
import {buildDaySections} from '../../utils/daySections';

export interface ActivityRow {
  id: string;
  icon: IconName;
  tone: Tone;
  title: string;
  subtitle: string;
  event: ActivityEvent;
}

const APPEARANCES: Record<ActivityKind, {icon: IconName; tone: Tone}> = {
  joined: {icon: 'account-plus-outline', tone: 'positive'},
  role_changed: {icon: 'shield-account-outline', tone: 'brand'},
  removed: {icon: 'account-remove-outline', tone: 'warning'},
  left: {icon: 'logout', tone: 'neutral'},
  account_deleted: {icon: 'account-off-outline', tone: 'neutral'},
  person_linked: {icon: 'link-variant', tone: 'brand'},
  balance_corrected: {icon: 'scale-balance', tone: 'warning'},
  entry_reversed: {icon: 'undo-variant', tone: 'warning'},
  entry_cancelled: {icon: 'cancel', tone: 'warning'},
};

function toActivityRow(event: ActivityEvent): ActivityRow {
  const {id, kind, actor, person, role, entry, occurredAt} = event;
  const names = {actor: actor.name, person: person?.name};
  const details = [
    formatTime(occurredAt),
    role &&
      i18n.t('groups:activity.role', {
        role: i18n.t(`groups:roles.${role}.name`),
      }),
    kind === 'joined' && i18n.t('groups:activity.admittedBy', names),
    entry?.note,
  ];
  return {
    id,
    ...APPEARANCES[kind],
    title: i18n.t(`groups:activity.kinds.${kind}`, names),
    subtitle: details.filter(Boolean).join(' · '),
    event,
  };
}

/** One section a day in `timeZone`. `events` are newest first. */
export function buildActivitySections(
  events: ActivityEvent[],
  timeZone: string,
): PagedSection<ActivityRow>[] {
  return buildDaySections(
    events.map(toActivityRow),
    row => row.event.occurredAt,
    timeZone,
  );
}
