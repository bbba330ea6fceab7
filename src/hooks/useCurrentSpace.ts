import type {Space} from '../api/generated';
import {useAppSelector} from '../store/hooks';
import {selectCurrentSpace} from '../store/selectors';
import {getToday, type CalendarDate} from '../utils/dates';

export interface CurrentSpace {
  space: Space;
  spaceId: string;
  isGroup: boolean;
  canAdd: boolean;
  canManage: boolean;
  /** Today in the space's time zone. */
  today: CalendarDate;
}

export function useCurrentSpace(): CurrentSpace {
  const space = useAppSelector(selectCurrentSpace);
  if (!space) {
    throw new Error('useCurrentSpace requires the session status signedIn');
  }
  return {
    space,
    spaceId: space.id,
    isGroup: space.kind === 'group',
    canAdd: space.role !== 'view',
    canManage: space.role === 'manage',
    today: getToday(space.timeZone),
  };
}
