import type {ReactElement} from 'react';
import type {FallbackProps} from 'react-error-boundary';
import {useTranslation} from 'react-i18next';

import {Column} from '../atoms/Column';
import {EmptyState} from '../molecules/EmptyState';
import {Screen} from './Screen';

/** Replaces the app after a render error. Retry mounts it again from Home. */
export function RenderErrorScreen({
  resetErrorBoundary,
}: FallbackProps): ReactElement {
  const {t} = useTranslation();
  return (
    <Screen header={null} bottomInset={0}>
      <Column fill justify="center">
        <EmptyState
          icon="alert-circle-outline"
          tone="negative"
          title={t('renderError.title')}
          message={t('renderError.message')}
          action={{label: t('retry'), onPress: resetErrorBoundary}}
        />
      </Column>
    </Screen>
  );
}
