import { findPlayer, getCreditedTeamId, requireTeam, type EventDetails } from '@fullside/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Bib, Icon, Row, Text } from '../../components/ui';
import { joinParts } from '../../lib';
import { eventIcons } from '../format';
import type { FixtureProps } from './props';

const iconColors = { goal: 'accent', tackle: 'muted', own_goal: 'bad' } as const;

type EventRowProps = FixtureProps & { event: EventDetails; onPress?: () => void };

export function EventRow({ matchday, fixture, event, onPress }: EventRowProps) {
  const { t } = useTranslation();
  const team = requireTeam(matchday, getCreditedTeamId(fixture, event) ?? event.teamId);
  const assist = findPlayer(matchday, event.assistId);
  const details = [
    t('play.eventFor', { type: t(`play.eventTypes.${event.type}`), team: team.name }),
    assist && t('play.assistBy', { player: assist.displayName }),
  ];
  return (
    <Row
      testID="event-row"
      title={findPlayer(matchday, event.playerId)?.displayName ?? t('play.unknownScorer')}
      subtitle={joinParts(details)}
      leading={<Bib color={team.color} size={24} />}
      trailing={
        <View className="flex-row items-center gap-2">
          {event.minute !== null && (
            <Text variant="small" weight="bold" color="muted">
              {t('play.minute', { minute: event.minute })}
            </Text>
          )}
          <Icon name={eventIcons[event.type]} color={iconColors[event.type]} />
        </View>
      }
      onPress={onPress}
    />
  );
}
