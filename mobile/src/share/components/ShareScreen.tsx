import type { Matchday } from '@fullside/core/wire';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAwards } from '../../awards';
import { Button, Callout, QueryState, Screen, Segmented } from '../../components/ui';
import { shareText } from '../../lib';
import { useMeasuredPhoto } from '../../photos';
import { NoResult } from '../../results';
import { useMatchday } from '../../sync';
import type { ShareFormat } from '../formats';
import { buildResultText } from '../result-text';
import { PosterPreview } from './PosterPreview';
import { ShareImage } from './ShareImage';

const formats: ShareFormat[] = ['story', 'post'];

function ShareContent({ matchday }: { matchday: Matchday }) {
  const { t } = useTranslation();
  const [format, setFormat] = useState<ShareFormat>('story');
  const cover = useMeasuredPhoto(matchday.coverPhotoUrl);
  const awards = useAwards(matchday).data?.awards ?? [];
  return (
    <View className="flex-1 gap-3 px-5 py-2">
      <Segmented
        label={t('share.formatLabel')}
        options={formats.map((value) => ({ value, label: t(`share.format.${value}`) }))}
        value={format}
        onChange={setFormat}
      />
      {(cover.isError || cover.isPaused) && (
        <Callout icon="image-outline" text={t('share.photoUnavailable')}>
          {cover.isError && (
            <Button
              compact
              variant="secondary"
              label={t('common.retry')}
              onPress={() => void cover.refetch()}
            />
          )}
        </Callout>
      )}
      {cover.isLoading ? (
        <PosterPreview format={format} uri={undefined} />
      ) : (
        <ShareImage
          key={`${format} ${cover.data?.uri}`}
          matchday={matchday}
          photo={cover.data}
          format={format}
        />
      )}
      <Button
        compact
        variant="quiet"
        icon="chatbubble-outline"
        label={t('share.shareText')}
        onPress={() => void shareText(buildResultText(matchday, awards))}
        className="-mt-1"
      />
    </View>
  );
}

export function ShareScreen({ matchdayId }: { matchdayId: string }) {
  const { t } = useTranslation();
  const query = useMatchday(matchdayId);
  return (
    <Screen layout="fixed" title={t('share.title')} subtitle={query.data?.groupName}>
      <QueryState query={query} inset>
        {(matchday) =>
          matchday.state === 'finished' ? (
            <ShareContent matchday={matchday} />
          ) : (
            <NoResult matchday={matchday} />
          )
        }
      </QueryState>
    </Screen>
  );
}
