import type { ReactNode } from 'react';
import type { ScrollViewProps } from 'react-native';

export type WrapperProps = { children: ReactNode };

/** The focused field is kept clear of the keyboard, and of a footer that rides on it. */
export type FormScrollViewProps = ScrollViewProps & { footerHeight: number };
