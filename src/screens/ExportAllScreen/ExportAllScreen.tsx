import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/atoms/Button';
import {Chip} from '../../components/atoms/Chip';
import {Banner} from '../../components/molecules/Banner';
import {ChipRow} from '../../components/molecules/ChipRow';
import {EmptyState} from '../../components/molecules/EmptyState';
import {ListCard} from '../../components/molecules/ListCard';
import {ListRow} from '../../components/molecules/ListRow';
import {StackScreen} from '../../components/templates/StackScreen';
import {useCurrentSpace} from '../../hooks/useCurrentSpace';
import {useShareDownload} from '../../hooks/useShareDownload';
import {useSpaces} from '../../hooks/useSpaces';
import {getSpaceIcon, getSpaceName} from '../../utils/spaces';

const CONTENTS = [
  {key: 'entries', icon: 'format-list-bulleted'},
  {key: 'debts', icon: 'hand-coin-outline'},
  {key: 'people', icon: 'account-group-outline'},
] as const;

export function ExportAllScreen(): ReactElement {
  const {t} = useTranslation(['reports', 'navigation']);
  const {space: currentSpace, today} = useCurrentSpace();
  const {spaces} = useSpaces();
  const [space, setSpace] = useState(currentSpace);
  const {share, activeFormat, errorMessage} = useShareDownload();
  const spaceName = getSpaceName(space);
  const shareArchive = (): Promise<void> =>
    share({
      path: `/spaces/${space.id}/export`,
      baseName: t('exportAll.fileName', {spaceName, date: today}),
      format: 'zip',
    });
  return (
    <StackScreen
      title={t('exportAll.title')}
      footer={
        <>
          {errorMessage ? (
            <Banner tone="negative" message={errorMessage} />
          ) : null}
          <Button
            icon="tray-arrow-down"
            label={t('exportAll.action')}
            loading={activeFormat !== null}
            onPress={shareArchive}
          />
        </>
      }>
      {spaces.length > 1 ? (
        <ChipRow label={t('navigation:spaces.label')}>
          {spaces.map(choice => (
            <Chip
              key={choice.id}
              icon={getSpaceIcon(choice)}
              label={getSpaceName(choice)}
              selected={choice.id === space.id}
              onPress={() => setSpace(choice)}
            />
          ))}
        </ChipRow>
      ) : null}
      <EmptyState
        icon="folder-zip-outline"
        sideIcons={['table-large', 'file-document-outline']}
        title={t('exportAll.heading', {spaceName})}
        message={t('exportAll.message')}
      />
      <ListCard>
        {CONTENTS.map(({key, icon}) => (
          <ListRow
            key={key}
            icon={icon}
            title={t(`exportAll.contents.${key}.title`)}
            subtitle={t(`exportAll.contents.${key}.subtitle`)}
          />
        ))}
      </ListCard>
    </StackScreen>
  );
}
