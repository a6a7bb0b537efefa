import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View, type ImageProps } from 'react-native';
import type { MeasuredPhoto } from '../../photos';
import { PitchArt } from './PitchArt';
import { Scrim } from './Scrim';

const pitchAspectRatio = 1.2;
const maxFrameAspectRatio = 4 / 3;
/** The fraction of a photo's width that is kept, so that the players at each end stay in frame. */
const visibleWidthFraction = 0.88;

type CoverBackdropProps = Pick<ImageProps, 'onLoad' | 'onError'> & {
  /** Without a photo, the pitch illustration is shown. */
  photo: MeasuredPhoto | undefined;
  /** Limits the height for a portrait photo, which is cropped around its centre. */
  minAspectRatio: number;
  fadesAtTop?: boolean;
};

/** The cover at full width, fading into the page. Its height follows the photo's aspect ratio. */
export function CoverBackdrop({ photo, minAspectRatio, fadesAtTop, ...image }: CoverBackdropProps) {
  const { t } = useTranslation();
  const croppedRatio = (photo?.aspectRatio ?? pitchAspectRatio) * visibleWidthFraction;
  const aspectRatio = Math.min(Math.max(croppedRatio, minAspectRatio), maxFrameAspectRatio);
  return (
    <View style={{ width: '100%', aspectRatio }}>
      {photo ? (
        // Not expo-image: view-shot distorts it in a browser.
        <Image
          {...image}
          source={{ uri: photo.uri }}
          accessibilityLabel={t('results.cover.title')}
          resizeMode="cover"
          fadeDuration={0}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <PitchArt />
      )}
      {/* Each scrim overlaps its edge by 1, so that pixel rounding leaves no seam. */}
      {fadesAtTop && <Scrim opacities={[1, 0.55, 0.18, 0]} style={{ top: -1, bottom: '78%' }} />}
      <Scrim opacities={[0, 0.2, 0.65, 1]} style={{ top: '70%', bottom: -1 }} />
    </View>
  );
}
