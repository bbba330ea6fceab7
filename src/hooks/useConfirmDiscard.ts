import {useTranslation} from 'react-i18next';

import {useConfirm} from './useConfirm';

/** Returns a function that asks whether to drop unsaved input. */
export function useConfirmDiscard(title?: string): () => Promise<boolean> {
  const {t} = useTranslation();
  const confirm = useConfirm();
  return () =>
    confirm({
      title: title ?? t('discard.title'),
      message: t('discard.message'),
      confirmLabel: t('discard.confirm'),
      cancelLabel: t('discard.cancel'),
      isDestructive: true,
    });
}
