import { calculateScore, needsWinner } from '@fullside/core';
import type { Matchday } from '@fullside/core/wire';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { queryKeys } from '../../api';
import { FormSheet, SegmentedField, useForm } from '../../components/form';
import { Button, ErrorCallout, requestConfirmation } from '../../components/ui';
import { deleteFixtureResult, saveFixtureResult } from '../api';
import { formatMatchup, getTeamOptions } from '../format';
import { createResultBody, type ResultValues } from '../result-form';
import type { FixtureProps } from './props';
import { EventEditor, ScoreSteppers } from './ResultFields';

// The sheet's top margin, title and footer.
const sheetChromeHeight = 200;

/** Enters or corrects one game. Nothing is sent until the form is saved. */
export function ResultSheet({
  matchday,
  fixture,
  onClose,
}: FixtureProps & { onClose: () => void }) {
  const { t } = useTranslation();
  const { height: windowHeight } = useWindowDimensions();
  const queryClient = useQueryClient();

  function handleSaved(saved: Matchday) {
    queryClient.setQueryData(queryKeys.matchday(saved.id), saved);
    void queryClient.invalidateQueries({ queryKey: queryKeys.groupRoot(saved.groupId) });
    void queryClient.invalidateQueries({ queryKey: queryKeys.allTournaments });
    onClose();
  }

  const form = useForm<ResultValues, Matchday>({
    initialValues: { events: fixture.events, winnerTeamId: fixture.winnerTeamId ?? '' },
    submit: (values) =>
      saveFixtureResult(matchday.id, fixture.id, createResultBody(fixture, values)),
    onSaved: handleSaved,
  });
  const deletion = useMutation({
    mutationFn: () => deleteFixtureResult(fixture.id),
    onSuccess: handleSaved,
  });

  async function confirmDeletion() {
    const confirmed = await requestConfirmation({
      title: t('play.games.clearTitle'),
      body: t('play.games.clearBody'),
      confirmLabel: t('play.games.clearConfirm'),
      danger: true,
    });
    if (confirmed) deletion.mutate();
  }

  const { events } = form.values;
  const fieldProps = {
    matchday,
    fixture,
    events,
    onChange: (changed: ResultValues['events']) => void form.setFieldValue('events', changed),
  };

  return (
    <FormSheet
      form={form}
      title={formatMatchup(matchday, fixture)}
      submitLabel={t(fixture.state === 'live' ? 'play.games.saveAndEnd' : 'play.games.save')}
      onClose={onClose}
    >
      {/* At full height, a new goal's row does not move the steppers from under the thumb. */}
      <View className="gap-4" style={{ minHeight: windowHeight - sheetChromeHeight }}>
        <ScoreSteppers {...fieldProps} />
        {needsWinner(matchday, { ...fixture, ...calculateScore(fixture, events) }) && (
          <SegmentedField
            form={form}
            name="winnerTeamId"
            label={t('play.winner.title')}
            hint={t('play.winner.body')}
            options={getTeamOptions(matchday, fixture)}
          />
        )}
        <EventEditor {...fieldProps} />
        <ErrorCallout error={deletion.error} />
        {fixture.state !== 'pending' && (
          <Button
            compact
            variant="danger"
            label={t('play.games.clear')}
            loading={deletion.isPending}
            onPress={() => void confirmDeletion()}
          />
        )}
      </View>
    </FormSheet>
  );
}
