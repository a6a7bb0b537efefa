import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

/** Waits until the button named `name` is enabled, and presses it. */
export async function pressButton(name) {
  await fireEventAsync.press(await screen.findByRole('button', { name, disabled: false }));
}

export async function typeText(label, text) {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}

export const pressAndroidBack = () => act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
