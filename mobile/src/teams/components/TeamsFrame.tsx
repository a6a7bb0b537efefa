import { formatKickoff } from '@fullside/core';
import type { Matchday } from '@fullside/core/wire';
import { useTranslation } from 'react-i18next';
import { IconButton, Screen, type ScreenProps } from '../../components/ui';

type TeamsFrameProps = Pick<ScreenProps, 'layout' | 'footer' | 'children'> & {
  matchday?: Matchday;
  onShare?: () => void;
};

export function TeamsFrame({ matchday, onShare, ...screen }: TeamsFrameProps) {
  const { t } = useTranslation();
  return (
    <Screen
      {...screen}
      title={t('teams.title')}
      subtitle={matchday && formatKickoff(matchday.startsAt, matchday.timeZone)}
      actions={
        onShare && <IconButton icon="share-outline" label={t('teams.share')} onPress={onShare} />
      }
    />
  );
}
