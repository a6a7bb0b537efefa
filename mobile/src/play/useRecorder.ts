import { getLineupIds, getMatchMinute, type EventDetails, type EventType } from '@fullside/core';
import type { Fixture } from '@fullside/core/wire';
import { randomUUID } from 'expo-crypto';
import { impactAsync, notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useState } from 'react';
import { getServerTime } from '../api';
import { useEnqueue } from '../sync';

/** Records the events of a live fixture through the offline queue. */
export function useRecorder(matchdayId: string, fixture: Fixture) {
  const enqueue = useEnqueue(matchdayId);
  const [eventType, setEventType] = useState<EventType>('goal');
  const [promptedGoalId, setPromptedGoalId] = useState<string>();
  const promptedGoal = fixture.events.find(({ id }) => id === promptedGoalId);
  const undoableEvent = promptedGoal ?? fixture.events.at(-1);

  function saveEvent({ id, type, teamId, playerId, assistId, minute }: EventDetails) {
    const body = { type, teamId, playerId, assistId, minute };
    return enqueue({ type: 'putEvent', fixtureId: fixture.id, eventId: id, body });
  }

  function deleteEvent(eventId: string) {
    if (enqueue({ type: 'deleteEvent', fixtureId: fixture.id, eventId }))
      void notificationAsync(NotificationFeedbackType.Warning);
  }

  function recordEvent(teamId: string, playerId: string | null) {
    const id = randomUUID();
    const minute = getMatchMinute(fixture, getServerTime());
    if (!saveEvent({ id, type: eventType, teamId, playerId, assistId: null, minute })) return;

    if (eventType === 'tackle') void impactAsync();
    else void notificationAsync(NotificationFeedbackType.Success);
    const hasTeammates = getLineupIds(fixture, teamId).length > 1;
    if (eventType === 'goal' && playerId && hasTeammates) setPromptedGoalId(id);
    setEventType('goal');
  }

  function answerAssistPrompt(assistId: string | null) {
    if (promptedGoal && assistId && saveEvent({ ...promptedGoal, assistId })) void impactAsync();
    setPromptedGoalId(undefined);
  }

  return {
    eventType,
    setEventType,
    /** The goal whose assist is being asked for. */
    promptedGoal,
    undoableEvent,
    recordEvent,
    answerAssistPrompt,
    saveEvent,
    deleteEvent,
  };
}

export type Recorder = ReturnType<typeof useRecorder>;
