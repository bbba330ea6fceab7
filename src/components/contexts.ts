import {createContext, type ComponentType} from 'react';
import type {ImageStyle, StyleProp} from 'react-native';

// Components have no data access; App supplies what they need through these.

export const OfflineContext = createContext(false);

export interface RemotePhotoProps {
  photoUrl: string;
  style: StyleProp<ImageStyle>;
}

/** The component that loads and draws a photo that needs the session token. */
export const RemotePhotoContext =
  createContext<ComponentType<RemotePhotoProps> | null>(null);
