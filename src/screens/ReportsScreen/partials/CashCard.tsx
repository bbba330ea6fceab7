import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {CashFlow} from '../../../api/generated';
import {Card} from '../../../components/atoms/Card';
import {Column} from '../../../components/atoms/Column';
import {Icon} from '../../../components/atoms/Icon';
import {Row} from '../../../components/atoms/Row';
import {DividedList} from '../../../components/molecules/ListCard';
import {SectionHeader} from '../../../components/molecules/SectionHeader';
import {Stat} from '../../../components/molecules/Stat';
import {Sheet} from '../../../components/organisms/Sheet';
import {formatMonth, type CalendarMonth} from '../../../utils/dates';
import {formatCentavos} from '../../../utils/money';
import {FigureRow} from './FigureRow';

interface CashCardProps {
  cash: CashFlow;
  month: CalendarMonth;
}

/** Opening and closing cash. It opens the rows that explain the difference. */
export function CashCard({cash, month}: CashCardProps): ReactElement {
  const {t} = useTranslation(['reports', 'accounts']);
  const [isSheetVisible, setSheetVisible] = useState(false);
  return (
    <>
      <Card onPress={() => setSheetVisible(true)}>
        <Row gap="md">
          <Stat
            fill
            size="body"
            label={t('cash.opening')}
            centavos={cash.openingCentavos}
            testID="report-opening-cash"
          />
          <Stat
            fill
            size="body"
            label={t('cash.closing')}
            centavos={cash.closingCentavos}
            testID="report-closing-cash"
          />
          <Icon name="chevron-right" color="textMuted" />
        </Row>
      </Card>
      <Sheet
        visible={isSheetVisible}
        onClose={() => setSheetVisible(false)}
        title={t('cash.title', {month: formatMonth(month)})}
        message={t('cash.message')}>
        <Column testID="cash-changes">
          <DividedList>
            <FigureRow
              isTotal
              label={t('cash.opening')}
              centavos={cash.openingCentavos}
            />
            {cash.changes.map(({cause, amountCentavos}) => (
              <FigureRow
                key={cause}
                label={t(`cash.causes.${cause}`)}
                centavos={amountCentavos}
              />
            ))}
            <FigureRow
              isTotal
              label={t('cash.closing')}
              centavos={cash.closingCentavos}
            />
          </DividedList>
        </Column>
        {cash.kinds.length > 0 ? (
          <Column>
            <SectionHeader title={t('cash.kindsTitle')} />
            <DividedList>
              {cash.kinds.map(({kind, openingCentavos, closingCentavos}) => (
                <FigureRow
                  key={kind}
                  isTotal
                  label={t(`accounts:kinds.${kind}`)}
                  caption={t('cash.openedWith', {
                    amount: formatCentavos(openingCentavos),
                  })}
                  centavos={closingCentavos}
                />
              ))}
            </DividedList>
          </Column>
        ) : null}
      </Sheet>
    </>
  );
}
