import { getCheckedInIds } from '@fullside/core';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Row, Rows, Text } from '../../components/ui';
import { useGroup } from '../../groups';
import { joinParts, shareText } from '../../lib';
import { formatRelativeDay } from '../format';
import { useAddToCalendar } from '../hooks';
import { formatSharedList } from '../share-list';
import type { MatchdayProps } from './matchday-props';
import { SpotsMeter } from './SpotsMeter';
import { StateBadge } from './StateBadge';
import { VenueRow } from './VenueRow';

function ShareButtons({ matchday, now }: MatchdayProps) {
  const { t } = useTranslation();
  const inviteCode = useGroup(matchday.groupId).data?.inviteCode;
  const calendar = useAddToCalendar(matchday);
  return (
    <View className="flex-row flex-wrap gap-2 p-3">
      <Button
        compact
        variant="secondary"
        className="grow"
        icon="share-outline"
        label={t('rsvps.details.shareList')}
        onPress={() => void shareText(formatSharedList(matchday, now, inviteCode))}
      />
      <Button
        compact
        variant="secondary"
        className="grow"
        icon="calendar-outline"
        label={t('rsvps.details.addToCalendar')}
        loading={calendar.isPending}
        onPress={() => calendar.mutate()}
      />
    </View>
  );
}

export function DetailsCard({ matchday, now }: MatchdayProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { state, venue, teamCount, matchLengthMin, repeatsWeekly, tournament } = matchday;
  const checkedInCount = getCheckedInIds(matchday).length;
  return (
    <Rows>
      <View className="gap-2 p-4">
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <Text variant="label">{formatRelativeDay(matchday, now)}</Text>
          <StateBadge matchday={matchday} now={now} />
        </View>
        {state !== 'cancelled' && <SpotsMeter matchday={matchday} />}
        <Text variant="caption" color="muted">
          {joinParts([
            t('rsvps.details.format', { teamCount, minutes: matchLengthMin }),
            repeatsWeekly && t('rsvps.details.weekly'),
            checkedInCount > 0 && t('rsvps.details.checkedIn', { count: checkedInCount }),
          ])}
        </Text>
      </View>
      <VenueRow venue={venue} />
      {tournament && (
        <Row
          icon="trophy-outline"
          title={tournament.name}
          subtitle={t('rsvps.details.tournament')}
          onPress={() => navigation.navigate('Tournament', { tournamentId: tournament.id })}
        />
      )}
      {(state === 'open' || state === 'locked') && <ShareButtons matchday={matchday} now={now} />}
    </Rows>
  );
}
