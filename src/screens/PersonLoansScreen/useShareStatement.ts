import {useTranslation} from 'react-i18next';

import {
  useLazyGetPersonLoansQuery,
  type PersonLoans,
} from '../../api/generated';
import {showSnackbar} from '../../components/organisms/Snackbar';
import {useCurrentPerson} from '../../hooks/useCurrentPerson';
import {useCurrentSpace} from '../../hooks/useCurrentSpace';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useServices} from '../../services/ServicesContext';
import {getPairKey} from '../../utils/loanPairs';
import {buildStatement} from './statement';

const MAX_STATEMENT_ENTRY_COUNT = 200;

/** Shares the statement of `page`, after loading older entries when it has more and can. */
export function useShareStatement(): (page: PersonLoans) => Promise<void> {
  const {t} = useTranslation('loans');
  const {fileSharer} = useServices();
  const {space, today} = useCurrentSpace();
  const owner = useCurrentPerson();
  const isOnline = useIsOnline();
  const [loadPage] = useLazyGetPersonLoansQuery();

  return async page => {
    try {
      const {pair, history, nextCursor} =
        page.nextCursor && isOnline
          ? await loadPage({
              spaceId: space.id,
              ...getPairKey(page.pair),
              limit: MAX_STATEMENT_ENTRY_COUNT,
            }).unwrap()
          : page;
      await fileSharer.shareText({
        title: t('statement.title'),
        text: buildStatement({
          pair,
          history,
          hasOlderHistory: nextCursor !== null,
          space,
          owner,
          today,
        }),
      });
    } catch {
      showSnackbar({message: t('statement.failed')});
    }
  };
}
