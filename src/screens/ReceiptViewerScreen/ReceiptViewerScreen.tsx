import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StatusBar, StyleSheet, View} from 'react-native';

import {IconButton} from '../../components/atoms/IconButton';
import {Row} from '../../components/atoms/Row';
import {Text} from '../../components/atoms/Text';
import {Banner} from '../../components/molecules/Banner';
import {ReceiptThumbnail} from '../../components/organisms/ReceiptThumbnail';
import {StackScreen} from '../../components/templates/StackScreen';
import {ColorSchemeContext} from '../../hooks/useTheme';
import type {RootScreenProps} from '../../navigation/rootStack';
import {ZoomablePhoto} from './partials/ZoomablePhoto';
import {useReceiptViewerScreen} from './useReceiptViewerScreen';

/** Dark in both themes, like the system's photo viewers. */
export function ReceiptViewerScreen({
  route,
}: RootScreenProps<'ReceiptViewer'>): ReactElement {
  const {t} = useTranslation('receipts');
  const {photos, index, showPhoto, removePhoto, isRemoving} =
    useReceiptViewerScreen(route.params);
  const photo = photos[index];
  const title =
    photos.length > 1
      ? t('viewer.position', {number: index + 1, total: photos.length})
      : t('viewer.title');
  return (
    <ColorSchemeContext value="dark">
      <StatusBar barStyle="light-content" />
      <StackScreen
        title={title}
        dismissIcon="close"
        scrollable={false}
        actions={
          removePhoto ? (
            <IconButton
              icon="trash-can-outline"
              label={t('remove')}
              disabled={isRemoving}
              onPress={removePhoto}
            />
          ) : null
        }
        footer={
          <>
            {photo.reason ? (
              <Banner tone="negative" message={photo.reason} />
            ) : null}
            {photos.length > 1 ? (
              <Row gap="sm" justify="center">
                {photos.map((item, itemIndex) => (
                  <View key={item.id} style={styles.thumbnail}>
                    <ReceiptThumbnail
                      photo={item}
                      index={itemIndex}
                      isSelected={itemIndex === index}
                      onPress={() => showPhoto(itemIndex)}
                    />
                  </View>
                ))}
              </Row>
            ) : null}
            <Text variant="caption" color="textMuted" align="center">
              {t('viewer.hint')}
            </Text>
          </>
        }>
        <ZoomablePhoto
          key={photo.id}
          photo={photo}
          label={title}
          onSwipe={step => showPhoto(index + step)}
        />
      </StackScreen>
    </ColorSchemeContext>
  );
}

const styles = StyleSheet.create({thumbnail: {width: 56}});
