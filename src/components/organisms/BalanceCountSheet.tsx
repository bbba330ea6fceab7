import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {UnansweredBalanceCount} from '../../api/generated';
import {formatDate} from '../../utils/dates';
import {Column} from '../atoms/Column';
import {DividedList} from '../molecules/ListCard';
import {ListRow} from '../molecules/ListRow';
import {Sheet} from './Sheet';

export interface BalanceCountSheetProps {
  visible: boolean;
  count: UnansweredBalanceCount;
  /** Selects the wording: a reversal asks about the removal of an entry. */
  subject: 'entry' | 'reversal';
  /** Receives null on a dismissal. */
  onAnswer: (included: boolean | null) => void;
}

/** Asks whether a later balance count already includes a change. */
export function BalanceCountSheet({
  visible,
  count,
  subject,
  onAnswer,
}: BalanceCountSheetProps): ReactElement {
  const {t} = useTranslation('posting');
  const figures = {
    account: count.accountName,
    date: formatDate(count.countDate),
  };
  return (
    <Sheet
      visible={visible}
      title={t(`count.${subject}.title`, figures)}
      message={t(`count.${subject}.message`, figures)}
      onClose={() => onAnswer(null)}>
      <Column>
        <DividedList>
          <ListRow
            icon="check"
            iconTone="positive"
            title={t(`count.${subject}.yes`)}
            subtitle={t('count.yesHint')}
            onPress={() => onAnswer(true)}
          />
          <ListRow
            icon="plus-minus-variant"
            title={t(`count.${subject}.no`)}
            subtitle={t('count.noHint')}
            onPress={() => onAnswer(false)}
          />
        </DividedList>
      </Column>
    </Sheet>
  );
}
