import type { Matchday } from '@fullside/core/wire';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ApiError, getErrorMessage } from '../../api';
import { Button, Callout, IconButton, Meter, requestConfirmation, Text } from '../../components/ui';
import { PhotoSourceSheet } from '../../photos';
import { useCoverRemoval, useCoverUpload } from '../hooks';

function UploadProgress({ progress }: { progress: number }) {
  const { t } = useTranslation();
  const percent = Math.round(progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('results.cover.uploading')}
      aria-valuenow={percent}
      className="gap-2 rounded-field bg-card p-3.5"
    >
      <View className="flex-row justify-between">
        <Text variant="small" weight="bold">
          {t('results.cover.uploading')}
        </Text>
        <Text variant="small" color="muted">{`${percent}%`}</Text>
      </View>
      <Meter fraction={progress} />
    </View>
  );
}

type UploadErrorProps = { error: Error; onRetry: () => void; onDiscard: () => void };

function UploadError({ error, onRetry, onDiscard }: UploadErrorProps) {
  const { t } = useTranslation();
  return (
    <Callout
      tint="bad"
      icon="alert-circle-outline"
      title={t('results.cover.failed')}
      text={getErrorMessage(error)}
    >
      <View className="flex-row gap-2">
        <Button
          compact
          variant="secondary"
          label={t('results.cover.discard')}
          onPress={onDiscard}
          className="flex-1"
        />
        {error instanceof ApiError && error.isTransient && (
          <Button compact label={t('common.retry')} onPress={onRetry} className="flex-1" />
        )}
      </View>
    </Callout>
  );
}

/** Lets an admin add, replace or remove the cover photo. */
export function CoverControls({ matchday }: { matchday: Matchday }) {
  const { t } = useTranslation();
  const [isPickerOpen, setPickerOpen] = useState(false);
  const { upload, progress } = useCoverUpload(matchday.id);
  const removal = useCoverRemoval(matchday.id);
  const hasCover = matchday.coverPhotoUrl !== null;
  const openPicker = () => setPickerOpen(true);

  async function confirmRemoval() {
    const isConfirmed = await requestConfirmation({
      title: t('results.cover.removeTitle'),
      body: t('results.cover.removeBody'),
      confirmLabel: t('results.cover.remove'),
      danger: true,
    });
    if (isConfirmed) removal.mutate();
  }

  if (upload.isPending) return <UploadProgress progress={progress} />;
  if (upload.isError) {
    return (
      <UploadError
        error={upload.error}
        onRetry={() => upload.mutate(upload.variables)}
        onDiscard={upload.reset}
      />
    );
  }
  return (
    <View className={hasCover ? 'items-end' : 'items-center'}>
      {hasCover ? (
        <IconButton
          icon="camera-outline"
          label={t('results.cover.change')}
          disabled={removal.isPending}
          onPress={openPicker}
        />
      ) : (
        <Button compact icon="camera-outline" label={t('results.cover.add')} onPress={openPicker} />
      )}
      {isPickerOpen && (
        <PhotoSourceSheet
          title={t('results.cover.title')}
          onPicked={upload.mutate}
          onRemove={hasCover ? () => void confirmRemoval() : undefined}
          onClose={() => setPickerOpen(false)}
        />
      )}
    </View>
  );
}
