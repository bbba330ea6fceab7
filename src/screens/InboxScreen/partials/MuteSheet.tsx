import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {getErrorMessage} from '../../../api/errors';
import {
  api,
  useSetGroupMutedMutation,
  type Space,
} from '../../../api/generated';
import {Column} from '../../../components/atoms/Column';
import {Banner} from '../../../components/molecules/Banner';
import {DividedList} from '../../../components/molecules/ListCard';
import {SwitchRow} from '../../../components/molecules/SwitchRow';
import {Sheet} from '../../../components/organisms/Sheet';
import {useAlerts} from '../../../hooks/useAlerts';
import {useAppDispatch} from '../../../store/hooks';
import {getSpaceIcon} from '../../../utils/spaces';

interface MuteSheetProps {
  visible: boolean;
  groups: Space[];
  onClose: () => void;
}

export function MuteSheet({
  groups,
  ...sheetProps
}: MuteSheetProps): ReactElement {
  const {t} = useTranslation('inbox');
  const dispatch = useAppDispatch();
  const mutedSpaceIds = useAlerts()?.mutedSpaceIds ?? [];
  const [setGroupMuted, {error}] = useSetGroupMutedMutation();

  async function changeSetting(
    spaceId: string,
    isMuted: boolean,
  ): Promise<void> {
    const update = dispatch(
      api.util.updateQueryData('getAlerts', undefined, summary => {
        const otherIds = summary.mutedSpaceIds.filter(id => id !== spaceId);
        summary.mutedSpaceIds = isMuted ? [...otherIds, spaceId] : otherIds;
      }),
    );
    if ((await setGroupMuted({spaceId, muteSetting: {isMuted}})).error) {
      update.undo();
    }
  }

  return (
    <Sheet {...sheetProps} title={t('mute.title')} message={t('mute.message')}>
      {error ? (
        <Banner tone="negative" message={getErrorMessage(error)} />
      ) : null}
      <Column>
        <DividedList>
          {groups.map(group => (
            <SwitchRow
              key={group.id}
              icon={getSpaceIcon(group)}
              title={group.name}
              value={!mutedSpaceIds.includes(group.id)}
              onChange={isOn => changeSetting(group.id, !isOn)}
            />
          ))}
        </DividedList>
      </Column>
    </Sheet>
  );
}
