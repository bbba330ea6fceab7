import {useContext, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {getErrorMessage} from '../../api/errors';
import {OfflineContext} from '../contexts';
import {Banner} from '../molecules/Banner';
import {ErrorState} from '../molecules/ErrorState';
import {ListSkeleton} from '../molecules/ListSkeleton';

export interface QueryResult<Data> {
  currentData?: Data;
  error?: unknown;
  isFetching?: boolean;
  refetch: () => unknown;
}

export interface QueryStateProps<Data> {
  query: QueryResult<Data>;
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Renders a query's data, even if stale; without any, a skeleton or its error. */
export function QueryState<Data>({
  query: {currentData, error, isFetching, refetch},
  skeleton = <ListSkeleton />,
  children,
}: QueryStateProps<Data>): ReactElement {
  const {t} = useTranslation();
  const isOffline = useContext(OfflineContext);
  const hasFailed = Boolean(error) && !isFetching;

  if (currentData === undefined) {
    return hasFailed ? (
      <ErrorState message={getErrorMessage(error)} onRetry={refetch} />
    ) : (
      <>{skeleton}</>
    );
  }
  return (
    <>
      {hasFailed && !isOffline ? (
        <Banner
          tone="warning"
          message={t('refreshFailed')}
          actionLabel={t('retry')}
          onPress={refetch}
        />
      ) : null}
      {children(currentData)}
    </>
  );
}
