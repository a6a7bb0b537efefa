import { Image, type ImageProps } from 'expo-image';
import { StyleSheet } from 'react-native';
import type { PhotoSize } from '../api';
import { usePhoto } from '../hooks';

type PhotoProps = Pick<ImageProps, 'contentFit' | 'contentPosition' | 'blurRadius'> & {
  url: string;
  size: PhotoSize;
  /** Leave it out where the photo only decorates. */
  label?: string;
};

/** Fills its parent once it has loaded. Until then, whatever the parent draws shows. */
export function Photo({ url, size, label = '', ...image }: PhotoProps) {
  const { data: uri } = usePhoto(url, size);
  if (!uri) return null;
  return (
    <Image
      {...image}
      source={{ uri }}
      accessibilityLabel={label}
      cachePolicy="memory"
      style={StyleSheet.absoluteFill}
    />
  );
}
