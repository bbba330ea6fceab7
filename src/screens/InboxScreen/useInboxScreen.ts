import {getErrorMessage} from '../../api/errors';
import {
  useMarkAllNotificationsReadMutation,
  type InboxItem,
  type Space,
} from '../../api/generated';
import {useInboxPagesInfiniteQuery} from '../../api/pagedApi';
import type {
  PagedQuery,
  PagedSection,
} from '../../components/organisms/PagedList';
import {showSnackbar} from '../../components/organisms/Snackbar';
import {useAlerts} from '../../hooks/useAlerts';
import {useSpaces} from '../../hooks/useSpaces';
import {useServices} from '../../services/ServicesContext';
import {buildDaySections} from '../../utils/daySections';

interface InboxModel {
  query: PagedQuery;
  sections: PagedSection<InboxItem>[];
  groups: Space[];
  /** Undefined when nothing is unread. */
  markAllRead: (() => void) | undefined;
}

export function useInboxScreen(): InboxModel {
  const {device} = useServices();
  const {spaces} = useSpaces();
  const query = useInboxPagesInfiniteQuery();
  const [markRead] = useMarkAllNotificationsReadMutation();
  const items = query.currentData?.pages.flatMap(page => page.items) ?? [];
  const hasUnread = Boolean(useAlerts()?.unreadCount) && items.length > 0;

  async function markAllRead(): Promise<void> {
    const {error} = await markRead({
      readMarker: {throughSequence: items[0].sequence},
    });
    if (error) {
      showSnackbar({message: getErrorMessage(error)});
    }
  }

  return {
    query,
    sections: buildDaySections(
      items,
      item => item.createdAt,
      device.getTimeZone(),
    ),
    groups: spaces.filter(space => space.kind === 'group'),
    markAllRead: hasUnread ? markAllRead : undefined,
  };
}
