import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { pressButton } from './support/actions';
import { renderApp } from './support/render-app';
import { seed } from './support/server';

const mockWakeLock = { isActive: false };

jest.mock('expo-keep-awake', () => ({
  useKeepAwake: () =>
    jest.requireActual('react').useEffect(() => {
      mockWakeLock.isActive = true;
      return () => void (mockWakeLock.isActive = false);
    }, []),
}));

const findGoalButtons = () => screen.findAllByRole('button', { name: /^Scorer not known/ });

beforeEach(() => renderApp(`/matchday/${seed.ids.live}/live`));

test('recording a goal gives haptic feedback', async () => {
  const [goalButton] = await findGoalButtons();

  await fireEventAsync.press(goalButton);

  expect(notificationAsync).toHaveBeenCalledWith(NotificationFeedbackType.Success);
});

test('the display stays awake until the user leaves the live match', async () => {
  await findGoalButtons();
  await waitFor(() => expect(mockWakeLock.isActive).toBe(true));

  await pressButton('Back');

  expect(mockWakeLock.isActive).toBe(false);
});
