import { Image, type ImageSize } from 'react-native';

export const getImageSize = (uri: string) =>
  new Promise<ImageSize>((resolve, reject) =>
    Image.getSize(uri, (width, height) => resolve({ width, height }), reject),
  );
