import { randomUUID } from 'node:crypto';
import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import { renderApp } from './support/render-app';
import { seed } from './support/server';

const message = {
  noticeId: randomUUID(),
  title: 'A spot opened',
  body: 'It is yours.',
  path: '/account',
};
const tapResponse = { notification: { request: { content: { data: { path: message.path } } } } };

function setPermission(status, canAskAgain = true) {
  Notifications.getPermissionsAsync.mockResolvedValue({
    status,
    granted: status === 'granted',
    canAskAgain,
  });
}

async function renderGroupList(services = {}) {
  await renderApp('/', seed.sessions.admin, services);
  await screen.findByText('Tuesday Night Football');
}

async function receivePush() {
  const onMessage = jest.fn((_handler) => () => {});
  await renderGroupList({ push: { register: async () => randomUUID(), onMessage } });
  const [handler] = onMessage.mock.lastCall;
  await act(async () => handler(message));
}

beforeEach(() => {
  onlineManager.setOnline(true);
  setPermission('granted');
});

test('with permission, a push becomes a local notification', async () => {
  await receivePush();

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: message.noticeId,
    content: { title: message.title, body: message.body, data: { path: message.path } },
    trigger: Platform.select({ android: { channelId: 'notices' }, ios: null }),
  });
});

test('without permission, a push becomes the in-app banner', async () => {
  setPermission('denied');

  await receivePush();

  expect(await screen.findByText(message.title)).toBeOnTheScreen();
  expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
});

test('tapping a notification opens its screen', async () => {
  await renderGroupList();
  const [listener] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;

  act(() => listener(tapResponse));

  expect(await screen.findByText('ana@example.com')).toBeOnTheScreen();
});

test('a notification that launched the app opens its screen', async () => {
  Notifications.getLastNotificationResponse.mockReturnValueOnce(tapResponse);

  await renderApp('/');

  expect(await screen.findByText('ana@example.com')).toBeOnTheScreen();
});

test('the inbox opens the system settings when the permission is blocked', async () => {
  setPermission('denied', false);
  const openSettings = jest.spyOn(Linking, 'openSettings');
  await renderApp('/inbox');

  fireEvent.press(await screen.findByText('Turn on notifications'));

  expect(openSettings).toHaveBeenCalled();
});

test('the permission is requested at the first RSVP, not at launch', async () => {
  // The status that each system reports before its first prompt.
  setPermission(Platform.select({ android: 'denied', ios: 'undetermined' }));
  await renderApp(`/matchday/${seed.ids.open}`);
  const inButton = await screen.findByRole('button', { name: 'In' });
  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
  // Offline, so that the answer doesn't change the data that other tests share.
  act(() => onlineManager.setOnline(false));

  fireEvent.press(inButton);

  await waitFor(() => expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1));
});
