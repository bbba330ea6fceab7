import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {EmptyState} from './EmptyState';

export interface ErrorStateProps {
  message: string;
  title?: string;
  onRetry: () => void;
}

export function ErrorState({
  message,
  title,
  onRetry,
}: ErrorStateProps): ReactElement {
  const {t} = useTranslation();
  return (
    <EmptyState
      icon="cloud-alert-outline"
      tone="negative"
      title={title ?? t('loadFailed')}
      message={message}
      action={{label: t('retry'), variant: 'secondary', onPress: onRetry}}
    />
  );
}
