import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams, type ToastShowParams } from 'react-native-toast-message';
import { getErrorMessage } from '../../api';
import { Surface } from '../../theme';
import { IconTile, type IconName, type Tint } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ToastOptions = { body?: string; icon?: IconName; tint?: Tint; onPress?: () => void };

let visibleToast: ToastShowParams | undefined;

/** A short message at the top of the screen. By default it says that something went well. */
export function showToast(title: string, options: ToastOptions = {}) {
  AccessibilityInfo.announceForAccessibility(title);
  visibleToast = {
    type: 'banner',
    text1: title,
    props: options,
    visibilityTime: options.tint ? 6000 : 3000,
    onHide: () => (visibleToast = undefined),
  };
  Toast.show(visibleToast);
}

export const showErrorToast = (error: unknown) =>
  showToast(getErrorMessage(error), { tint: 'bad', icon: 'alert-circle-outline' });

function Banner({ text1, isVisible, hide, props }: ToastConfigParams<ToastOptions>) {
  const { body, icon = 'checkmark-circle-outline', tint = 'good', onPress } = props;
  if (!isVisible) return null;

  function handlePress() {
    hide();
    onPress?.();
  }

  return (
    <Surface tone="light" role="alert" className="w-full max-w-column px-4">
      <Touchable
        onPress={handlePress}
        className="flex-row items-center gap-3 rounded-card border border-line bg-card p-3 shadow-lg"
      >
        <IconTile name={icon} tint={tint} />
        <View className="flex-1">
          <Text variant="small" weight="bold">
            {text1}
          </Text>
          {body ? (
            <Text variant="caption" color="muted" numberOfLines={3}>
              {body}
            </Text>
          ) : null}
        </View>
      </Touchable>
    </Surface>
  );
}

const config = { banner: (params: ToastConfigParams<ToastOptions>) => <Banner {...params} /> };

function restoreVisibleToast() {
  if (visibleToast) Toast.show(visibleToast);
}

export function ToastHost() {
  // A sheet's host unmounts with the sheet, so its toast moves to the host underneath.
  useEffect(() => restoreVisibleToast, []);
  // Below the title bar, so that Back stays in reach.
  return <Toast type="banner" config={config} topOffset={useSafeAreaInsets().top + 64} />;
}
