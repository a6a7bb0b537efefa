import { timeoutManager } from '@tanstack/react-query';
import { fireEvent, screen } from '@testing-library/react-native';
import axios from 'axios';
import { renderApp, seed } from './support/render-app';

// A finished mutation starts a five-minute garbage collection timer, which would keep Jest running.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout,
  setInterval,
  clearInterval,
});

const session = seed.sessions.member;
const client = axios.create({
  baseURL: seed.apiUrl,
  headers: { Authorization: `Bearer ${session.token}` },
});

async function createGroupAtMatchdayLimit() {
  const group = { name: 'Sunday Five', currency: 'EUR', timeZone: 'Europe/Lisbon' };
  const { id } = (await client.post('/groups', group)).data;
  const startsAt = '2027-01-03T10:00:00Z';
  const matchday = { startsAt, venue: 'Park', spotLimit: 10, teamCount: 2, matchLengthMin: 60 };
  for (let count = 0; count < 4; count++) await client.post(`/groups/${id}/matchdays`, matchday);
  return id;
}

test('without billing, the prompt shows the reset date and whom to ask', async () => {
  await renderApp(`/group/${await createGroupAtMatchdayLimit()}/new-matchday`, session);
  fireEvent.press(await screen.findByRole('button', { name: 'Save and tell the group' }));

  expect(await screen.findByText(/Whoever runs your Fullside server/)).toBeOnTheScreen();
  expect(screen.getByText('You can schedule matchdays again on 1 Feb.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Upgrade to Pro' })).toBeNull();
});
