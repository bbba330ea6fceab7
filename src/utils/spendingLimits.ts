import type {SpendingLimit} from '../api/generated';

const NEAR_LIMIT_PERCENT = 80;

export type LimitState = 'within' | 'near' | 'over';

export function getLimitState({
  spentCentavos,
  limitCentavos,
}: Pick<SpendingLimit, 'spentCentavos' | 'limitCentavos'>): LimitState {
  if (spentCentavos > limitCentavos) {
    return 'over';
  }
  return spentCentavos * 100 >= limitCentavos * NEAR_LIMIT_PERCENT
    ? 'near'
    : 'within';
}
