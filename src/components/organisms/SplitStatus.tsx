import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {findSplitMismatch, type SplitLine} from '../../utils/payment';
import {Banner} from '../molecules/Banner';

interface SplitStatusProps {
  lines: SplitLine[];
  amountCentavos: number;
  /** Turns a mismatch from a hint into an error. */
  isSaveBlocked: boolean;
}

/** The live remainder of a split. */
export function SplitStatus({
  lines,
  amountCentavos,
  isSaveBlocked,
}: SplitStatusProps): ReactElement | null {
  const {t} = useTranslation('posting');
  if (amountCentavos === 0) {
    return null;
  }
  const mismatch = findSplitMismatch(lines, amountCentavos);
  return mismatch ? (
    <Banner tone={isSaveBlocked ? 'negative' : 'warning'} message={mismatch} />
  ) : (
    <Banner tone="positive" message={t('split.complete')} />
  );
}
