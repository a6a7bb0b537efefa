import { formatInZone } from '@fullside/core';
import type { Matchday } from '@fullside/core/wire';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Button,
  EmptyState,
  ErrorBoundary,
  lazyWithRetry,
  showErrorToast,
} from '../../components/ui';
import { shareFile } from '../../lib';
import type { MeasuredPhoto } from '../../photos';
import type { ShareFormat } from '../formats';
import { PosterPreview } from './PosterPreview';

const PosterCapture = lazyWithRetry(async () => ({
  default: (await import('./PosterCapture')).PosterCapture,
}));

function CaptureError({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="image-outline"
      title={t('share.renderFailed')}
      body={t('share.renderFailedBody')}
    >
      <Button variant="secondary" label={t('common.retry')} onPress={onRetry} />
    </EmptyState>
  );
}

type ShareImageProps = {
  matchday: Matchday;
  photo: MeasuredPhoto | undefined;
  format: ShareFormat;
};

/** Previews the captured image, and shares that same file. */
export function ShareImage({ matchday, photo, format }: ShareImageProps) {
  const { t } = useTranslation();
  const [imageUri, setImageUri] = useState<string>();
  const [hasFailed, setFailed] = useState(false);
  const date = formatInZone(matchday.startsAt, matchday.timeZone, 'yyyy-MM-dd');
  const share = useMutation({
    mutationFn: (uri: string) =>
      shareFile({ uri, name: `fullside-${date}-${format}.png`, mimeType: 'image/png' }),
    onError: showErrorToast,
  });

  if (hasFailed) return <CaptureError onRetry={() => setFailed(false)} />;
  return (
    <>
      <View className="flex-1 overflow-hidden">
        <ErrorBoundary fallback={(retry) => <CaptureError onRetry={retry} />}>
          <PosterCapture
            matchday={matchday}
            photo={photo}
            format={format}
            onCapture={setImageUri}
            onError={() => setFailed(true)}
          />
          <PosterPreview format={format} uri={imageUri} />
        </ErrorBoundary>
      </View>
      <Button
        variant="gold"
        icon="share-outline"
        label={t(`share.shareImage.${format}`)}
        disabled={!imageUri}
        loading={share.isPending}
        onPress={() => imageUri && share.mutate(imageUri)}
      />
    </>
  );
}
