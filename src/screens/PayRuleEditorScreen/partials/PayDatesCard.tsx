import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {getErrorMessage} from '../../../api/errors';
import {
  usePreviewPayDatesQuery,
  type PreviewPayDatesApiArg,
} from '../../../api/generated';
import {Column} from '../../../components/atoms/Column';
import {HeroCard} from '../../../components/atoms/HeroCard';
import {Row} from '../../../components/atoms/Row';
import {Skeleton} from '../../../components/atoms/Skeleton';
import {Text} from '../../../components/atoms/Text';
import {Banner} from '../../../components/molecules/Banner';
import {useCurrentSpace} from '../../../hooks/useCurrentSpace';
import {formatDate, formatWeekday} from '../../../utils/dates';

/** The next three pay dates of a schedule, as the server computes them. */
export function PayDatesCard(
  schedule: Omit<PreviewPayDatesApiArg, 'spaceId'>,
): ReactElement {
  const {t} = useTranslation('pay');
  const {spaceId, today} = useCurrentSpace();
  const {currentData: preview, error} = usePreviewPayDatesQuery({
    spaceId,
    ...schedule,
  });
  const placeholder = error ? (
    <Text variant="caption">{getErrorMessage(error)}</Text>
  ) : (
    <Skeleton height={42} />
  );
  return (
    <>
      <HeroCard gap="sm">
        <Text variant="captionStrong" color="accent">
          {t('editor.nextDates')}
        </Text>
        {preview ? (
          <Row gap="sm" align="flex-start">
            {preview.payDates.map(date => (
              <Column key={date} fill>
                <Text variant="section">{formatDate(date, today)}</Text>
                <Text variant="caption" color="textMuted">
                  {formatWeekday(date)}
                </Text>
              </Column>
            ))}
          </Row>
        ) : (
          placeholder
        )}
      </HeroCard>
      {preview?.overdueCount ? (
        <Banner
          tone="warning"
          message={t('editor.overdue', {count: preview.overdueCount})}
        />
      ) : null}
    </>
  );
}
