import { summarizeResult } from '@fullside/core';
import type { Matchday } from '@fullside/core/wire';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { View } from 'react-native';
import type { MeasuredPhoto } from '../../photos';
import { capturePoster, getLayoutWidth } from '../capture';
import { imageSizes, type ShareFormat } from '../formats';
import { PosterUnitContext } from './PosterText';
import { PostPoster } from './PostPoster';
import { StoryPoster } from './StoryPoster';

const posters = { story: StoryPoster, post: PostPoster };
const designWidth = 360;
const offScreenLeft = -10_000;

type PosterCaptureProps = {
  matchday: Matchday;
  photo: MeasuredPhoto | undefined;
  format: ShareFormat;
  onCapture: (uri: string) => void;
  onError: () => void;
};

/**
 * Lays out a poster off screen at full size, and captures it once `photo` has loaded and again
 * when `matchday` changes. Remount it for another `photo` or `format`.
 */
export function PosterCapture({ matchday, photo, format, onCapture, onError }: PosterCaptureProps) {
  const viewRef = useRef<View>(null);
  const [hasLayout, setHasLayout] = useState(false);
  const [isPhotoLoaded, setPhotoLoaded] = useState(false);
  const isReady = hasLayout && (isPhotoLoaded || !photo);
  const handleCapture = useEffectEvent(onCapture);
  const handleError = useEffectEvent(onError);

  useEffect(() => {
    if (!isReady || !viewRef.current) return;
    let isCurrent = true;
    capturePoster(viewRef.current, format).then(
      (uri) => isCurrent && handleCapture(uri),
      () => isCurrent && handleError(),
    );
    return () => {
      isCurrent = false;
    };
  }, [isReady, format, matchday]);

  const Poster = posters[format];
  const width = getLayoutWidth(format);
  const height = (width * imageSizes[format].height) / imageSizes[format].width;
  return (
    <View aria-hidden className="absolute top-0" style={{ left: offScreenLeft }}>
      <View
        ref={viewRef}
        collapsable={false}
        onLayout={() => setHasLayout(true)}
        className="overflow-hidden bg-night"
        style={{ width, height }}
      >
        <PosterUnitContext value={width / designWidth}>
          <Poster
            matchday={matchday}
            summary={summarizeResult(matchday)}
            cover={{ photo, onLoad: () => setPhotoLoaded(true), onError }}
          />
        </PosterUnitContext>
      </View>
    </View>
  );
}
