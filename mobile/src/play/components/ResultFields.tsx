import { calculateScore, requireTeam, type EventDetails } from '@fullside/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Rows, Stepper, Text } from '../../components/ui';
import { createBlankEvent, removeGoal, upsertEvent } from '../result-form';
import { EventRow } from './EventRow';
import { EventSheet } from './EventSheet';
import type { FixtureProps } from './props';
import { TeamName } from './TeamName';

type EventsFieldProps = FixtureProps & {
  events: EventDetails[];
  onChange: (events: EventDetails[]) => void;
};

const scoreRange = { min: 0, max: 99 };

/** Each step adds or removes one goal without a scorer. */
export function ScoreSteppers({ matchday, fixture, events, onChange }: EventsFieldProps) {
  const { t } = useTranslation();
  const { homeScore, awayScore } = calculateScore(fixture, events);
  const sides = [
    { team: requireTeam(matchday, fixture.homeTeamId), score: homeScore },
    { team: requireTeam(matchday, fixture.awayTeamId), score: awayScore },
  ];
  return (
    <View className="flex-row gap-3 border-b border-line pb-5">
      {sides.map(({ team, score }) => (
        <View key={team.id} className="flex-1 items-center gap-2">
          <TeamName team={team} />
          <Stepper
            label={t('play.games.goalsOf', { team: team.name })}
            value={score}
            range={scoreRange}
            onChange={(value) =>
              onChange(
                value > score
                  ? [...events, createBlankEvent('goal', team.id)]
                  : removeGoal(fixture, events, team.id),
              )
            }
          />
        </View>
      ))}
    </View>
  );
}

export function EventEditor({ events, onChange, ...props }: EventsFieldProps) {
  const { t } = useTranslation();
  const [editedEvent, setEditedEvent] = useState<EventDetails>();
  const deleteEditedEvent = () => onChange(events.filter((event) => event !== editedEvent));

  return (
    <View className="gap-2">
      <Text variant="label">{t('play.games.details')}</Text>
      <Text variant="caption" color="muted">
        {t('play.games.detailsHint')}
      </Text>
      {events.length > 0 && (
        <Rows>
          {events.map((event) => (
            <EventRow
              key={event.id}
              {...props}
              event={event}
              onPress={() => setEditedEvent(event)}
            />
          ))}
        </Rows>
      )}
      <Button
        compact
        variant="secondary"
        icon="shield-outline"
        label={t('play.games.addTackle')}
        onPress={() => setEditedEvent(createBlankEvent('tackle', props.fixture.homeTeamId))}
      />
      {editedEvent && (
        <EventSheet
          {...props}
          event={editedEvent}
          onSave={(saved) => onChange(upsertEvent(events, saved))}
          onDelete={events.includes(editedEvent) ? deleteEditedEvent : undefined}
          onClose={() => setEditedEvent(undefined)}
        />
      )}
    </View>
  );
}
