import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Rows, Section, Text } from '../../components/ui';
import type { Recorder } from '../useRecorder';
import { EventRow } from './EventRow';
import { EventSheet } from './EventSheet';
import type { FixtureProps } from './props';

/** The live game's events, newest first. With a `recorder`, each opens for editing. */
export function EventFeed({ recorder, ...props }: FixtureProps & { recorder?: Recorder }) {
  const { t } = useTranslation();
  const [editedEventId, setEditedEventId] = useState<string>();
  const { events } = props.fixture;
  const editedEvent = events.find(({ id }) => id === editedEventId);

  if (events.length === 0) {
    return (
      <Section title={t('play.live.events')}>
        <Text variant="small" color="muted">
          {t('play.live.noEvents')}
        </Text>
      </Section>
    );
  }
  return (
    <Section title={t('play.live.events')}>
      <Rows>
        {[...events].reverse().map((event) => (
          <EventRow
            key={event.id}
            {...props}
            event={event}
            onPress={recorder && (() => setEditedEventId(event.id))}
          />
        ))}
      </Rows>
      {recorder && (
        <Text variant="caption" color="muted">
          {t('play.live.eventsHint')}
        </Text>
      )}
      {recorder && editedEvent && (
        <EventSheet
          {...props}
          event={editedEvent}
          onSave={recorder.saveEvent}
          onDelete={() => recorder.deleteEvent(editedEvent.id)}
          onClose={() => setEditedEventId(undefined)}
        />
      )}
    </Section>
  );
}
