import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { FormScrollViewProps, WrapperProps } from './keyboard-props';

export { KeyboardProvider } from 'react-native-keyboard-controller';

// Room for a field's error under the caret.
const caretMargin = 48;

export function FormScrollView({ footerHeight, ...scrollView }: FormScrollViewProps) {
  return <KeyboardAwareScrollView {...scrollView} bottomOffset={footerHeight + caretMargin} />;
}

export function KeyboardStickyFooter({ children }: WrapperProps) {
  // The keyboard covers the home bar, so the footer's room for it slides under as well.
  return (
    <KeyboardStickyView offset={{ opened: useSafeAreaInsets().bottom }}>
      {children}
    </KeyboardStickyView>
  );
}

export function KeyboardAvoidingContainer({ children }: WrapperProps) {
  // The keyboard covers the bottom inset, which the content already pads.
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} style={{ flex: 1 }}>
      {children}
    </KeyboardAvoidingView>
  );
}
