import type {StyleProp, ViewStyle} from 'react-native';

export interface PictureProps {
  uri: string;
  /** Sent with the request, for a photo that needs a session. */
  headers?: Record<string, string>;
  /** What a screen reader says. */
  label: string;
  /** Sets the size, since a picture has none of its own. */
  style: StyleProp<ViewStyle>;
  resizeMode?: 'cover' | 'contain';
  onError?: () => void;
}
