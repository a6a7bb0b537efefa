// A browser resizes the page for its keyboard by itself.
import { Fragment } from 'react';
import { ScrollView } from 'react-native';
import type { FormScrollViewProps } from './keyboard-props';

export {
  Fragment as KeyboardStickyFooter,
  Fragment as KeyboardAvoidingContainer,
  Fragment as KeyboardProvider,
};

export function FormScrollView({ footerHeight: _, ...scrollView }: FormScrollViewProps) {
  // In the tab order, so that a page with nothing to press still scrolls by keyboard.
  return <ScrollView tabIndex={0} {...scrollView} />;
}
