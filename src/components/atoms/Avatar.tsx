import {useContext, type ReactElement} from 'react';
import {Image, StyleSheet, View} from 'react-native';

import {avatarColors} from '../../constants/colors';
import {radii, sizes} from '../../constants/dimensions';
import {RemotePhotoContext} from '../contexts';
import {Text} from './Text';

const MIN_INITIAL_FONT_SIZE = 10;

export interface AvatarProps {
  name: string;
  /** The API path of the photo, as responses give it. */
  photoUrl?: string | null;
  /** A photo on the device that is not uploaded yet; wins over `photoUrl`. */
  localUri?: string | null;
  size?: number;
}

function selectAvatarColor(name: string): string {
  const checksum = [...name].reduce(
    (total, character) => total + character.charCodeAt(0),
    0,
  );
  return avatarColors[checksum % avatarColors.length] ?? avatarColors[0];
}

/** A person's photo over their initial, which shows until the photo loads. */
export function Avatar({
  name,
  photoUrl,
  localUri,
  size = sizes.tile,
}: AvatarProps): ReactElement {
  const RemotePhoto = useContext(RemotePhotoContext);
  const [initial = ''] = name.trim();
  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        {width: size, height: size, backgroundColor: selectAvatarColor(name)},
      ]}>
      <Text
        variant="button"
        color="onAccent"
        allowFontScaling={false}
        style={{
          fontSize: Math.max(size * 0.4, MIN_INITIAL_FONT_SIZE),
          lineHeight: size,
        }}>
        {initial.toUpperCase()}
      </Text>
      {photoUrl && RemotePhoto ? (
        <RemotePhoto photoUrl={photoUrl} style={StyleSheet.absoluteFill} />
      ) : null}
      {localUri ? (
        <Image source={{uri: localUri}} style={StyleSheet.absoluteFill} />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {alignItems: 'center', borderRadius: radii.pill, overflow: 'hidden'},
});
