import type {
  InboxSubject,
  PersonSummary,
  ReminderKind,
} from '../../api/generated';
import type {BadgeProps} from '../../components/atoms/Badge';
import type {IconName} from '../../components/atoms/Icon';
import type {Tone} from '../../constants/colors';
import {i18n} from '../../i18n/i18n';
import {ENTRY_TYPE_ICONS, getEntryTypeTone} from '../../utils/entryTypes';

export interface RowAppearance {
  icon: IconName;
  tone: Tone;
  /** Shown on the icon's corner. */
  person?: PersonSummary;
  amountCentavos?: number;
  badge?: BadgeProps;
}

const REMINDER_ICONS: Record<ReminderKind, IconName> = {
  bill: 'bell-ring-outline',
  receivable: 'bell-ring-outline',
  loan_to_pay: ENTRY_TYPE_ICONS.loan,
  loan_to_collect: ENTRY_TYPE_ICONS.loan,
  pay_day: ENTRY_TYPE_ICONS.payroll,
  club_contribution: 'piggy-bank-outline',
};

export function getRowAppearance(subject: InboxSubject): RowAppearance {
  switch (subject.kind) {
    case 'entry': {
      const {entryType, isReversal, clubPayment, author, amountCentavos} =
        subject;
      const icon = clubPayment
        ? REMINDER_ICONS.club_contribution
        : ENTRY_TYPE_ICONS[entryType];
      return {
        icon: isReversal ? 'undo-variant' : icon,
        tone: isReversal ? 'neutral' : getEntryTypeTone(entryType),
        person: author,
        amountCentavos,
      };
    }
    case 'invitation':
      return {icon: 'email-open-outline', tone: 'brand'};
    case 'invite_accepted':
      return {
        icon: 'account-check-outline',
        tone: 'positive',
        person: subject.person,
      };
    case 'join_request':
      return {
        icon: 'account-plus-outline',
        tone: 'brand',
        badge:
          subject.status === 'pending'
            ? undefined
            : {
                label: i18n.t(`inbox:requestStatuses.${subject.status}`),
                tone: subject.status === 'approved' ? 'positive' : 'neutral',
              },
      };
    case 'join_approved':
      return {icon: 'account-check-outline', tone: 'positive'};
    case 'join_denied':
      return {icon: 'account-cancel-outline', tone: 'neutral'};
    case 'reminder':
      return {
        icon: REMINDER_ICONS[subject.reminder.kind],
        tone: 'warning',
        amountCentavos: subject.reminder.amountCentavos ?? undefined,
      };
  }
}
