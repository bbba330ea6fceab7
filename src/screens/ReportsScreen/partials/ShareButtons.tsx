import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/atoms/Button';
import {Banner} from '../../../components/molecules/Banner';
import type {ShareDownload} from '../../../hooks/useShareDownload';

interface ShareButtonsProps {
  download: ShareDownload;
  onShare: (format: 'pdf' | 'xlsx') => void;
}

export function ShareButtons({
  download: {activeFormat, errorMessage},
  onShare,
}: ShareButtonsProps): ReactElement {
  const {t} = useTranslation('reports');
  const navigation = useNavigation();
  return (
    <>
      {errorMessage ? <Banner tone="negative" message={errorMessage} /> : null}
      <Button
        icon="file-pdf-box"
        label={t('share.pdf')}
        loading={activeFormat === 'pdf'}
        onPress={() => onShare('pdf')}
      />
      <Button
        variant="secondary"
        icon="table-large"
        label={t('share.spreadsheet')}
        loading={activeFormat === 'xlsx'}
        onPress={() => onShare('xlsx')}
      />
      <Button
        variant="text"
        label={t('exportAll.action')}
        onPress={() => navigation.navigate('ExportAll')}
      />
    </>
  );
}
