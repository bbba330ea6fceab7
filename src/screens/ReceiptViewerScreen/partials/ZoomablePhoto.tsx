import {ReactNativeZoomableView} from '@openspacelabs/react-native-zoomable-view';
import type {ReactElement} from 'react';
import {ActivityIndicator, Image, StyleSheet} from 'react-native';

import {getErrorMessage} from '../../../api/errors';
import {Column} from '../../../components/atoms/Column';
import {ErrorState} from '../../../components/molecules/ErrorState';
import {spacing} from '../../../constants/dimensions';
import {useReceiptUri} from '../../../hooks/useReceiptUri';
import {useTheme} from '../../../hooks/useTheme';
import type {ReceiptPhoto} from '../../../utils/receipts';

const MAX_ZOOM = 5;
/** A double tap goes from 1× to 2.5×, to the maximum, and back to 1×. */
const ZOOM_STEP = 1.5;
/** A pinch rarely ends at exactly 1×. */
const MAX_SWIPE_ZOOM = 1.05;
const MIN_SWIPE_DISTANCE = 48;

interface ZoomablePhotoProps {
  photo: ReceiptPhoto;
  label: string;
  /** Called with 1 for the next photo and -1 for the previous one. A zoomed photo pans instead. */
  onSwipe: (step: number) => void;
}

export function ZoomablePhoto({
  photo,
  label,
  onSwipe,
}: ZoomablePhotoProps): ReactElement {
  const {colors} = useTheme();
  const {uri, error, refetch} = useReceiptUri(photo, 'photoUrl');
  if (error) {
    return (
      <Column fill justify="center" style={styles.error}>
        <ErrorState message={getErrorMessage(error)} onRetry={refetch} />
      </Column>
    );
  }
  return (
    <ReactNativeZoomableView
      minZoom={1}
      maxZoom={MAX_ZOOM}
      zoomStep={ZOOM_STEP}
      animatePin={false}
      visualTouchFeedbackEnabled={false}
      onShiftingEnd={(_event, {dx, dy}, {zoomLevel}) => {
        if (
          zoomLevel < MAX_SWIPE_ZOOM &&
          Math.abs(dx) > Math.max(MIN_SWIPE_DISTANCE, Math.abs(dy))
        ) {
          onSwipe(-Math.sign(dx));
        }
      }}>
      {uri ? (
        <Image
          accessible
          role="img"
          aria-label={label}
          source={{uri}}
          resizeMode="contain"
          style={styles.image}
        />
      ) : (
        <ActivityIndicator size="large" color={colors.textMuted} />
      )}
    </ReactNativeZoomableView>
  );
}

const styles = StyleSheet.create({
  error: {padding: spacing.lg},
  image: {width: '100%', height: '100%'},
});
