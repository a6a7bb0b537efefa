import { screen } from '@testing-library/react-native';
import { pressButton } from './support/actions';
import { renderApp } from './support/render-app';
import { createGroup, seed } from './support/server';

test('without billing, the prompt shows the reset date and whom to ask', async () => {
  const { groupId } = await createGroup({ matchdayCount: 4 });
  await renderApp(`/group/${groupId}/new-matchday`, seed.sessions.member);

  await pressButton('Save and tell the group');

  expect(await screen.findByText(/Whoever runs your Fullside server/)).toBeOnTheScreen();
  expect(screen.getByText('You can schedule matchdays again on 1 Feb.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Upgrade to Pro' })).toBeNull();
});
