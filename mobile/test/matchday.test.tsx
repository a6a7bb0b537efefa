import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { pressButton } from './support/actions';
import { renderApp } from './support/render-app';
import { createGroup, fetchMatchday, seed } from './support/server';

/** Picks `wallTime` in the system picker of the field `label`. The pickers run in UTC. */
async function pickDateTime(label, wallTime) {
  const date = new Date(`${wallTime}Z`);
  if (Platform.OS === 'ios') {
    await fireEventAsync(await screen.findByLabelText(label), 'valueChange', {}, date);
  } else {
    await pressButton(new RegExp(`^${label}: `));
    const [{ onValueChange }] = DateTimePickerAndroid.open.mock.lastCall;
    await act(async () => onValueChange({}, date));
  }
}

let matchdayId;

beforeEach(async () => {
  [matchdayId] = (await createGroup({ matchdayCount: 1 })).matchdayIds;
});

test("the system pickers set the kickoff in the group's time zone", async () => {
  await renderApp(`/matchday/${matchdayId}/edit`, seed.sessions.member);

  await pickDateTime('Date', '2027-01-20T12:00');
  await pickDateTime('Kickoff', '2000-01-01T22:30');
  await pressButton(/^Save/);

  await waitFor(async () =>
    expect((await fetchMatchday(matchdayId)).startsAt).toBe('2027-01-21T01:30:00.000Z'),
  );
});

test('answering In takes a spot on the server', async () => {
  await renderApp(`/matchday/${matchdayId}`, seed.sessions.member);

  await pressButton('In');

  await waitFor(async () => expect((await fetchMatchday(matchdayId)).confirmed).toHaveLength(1));
});
