import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { Surface } from '../../theme';
import { Text } from './Text';

/** A raised card. `flush` leaves the padding to its rows. */
export function Card({ flush, className = '', ...view }: ViewProps & { flush?: boolean }) {
  return (
    <View
      {...view}
      className={`overflow-hidden rounded-card border border-edge bg-card ${flush ? '' : 'gap-3 p-4'} ${className}`}
    />
  );
}

/** The white card that holds a form on a dark page. */
export function FormCard({ children }: { children: ReactNode }) {
  return (
    <Surface tone="light" className="gap-5 rounded-sheet bg-page p-5">
      {children}
    </Surface>
  );
}

type SectionProps = {
  title: string;
  /** At the end of the title's line, such as a quiet compact button. */
  action?: ReactNode;
  children: ReactNode;
};

export function Section({ title, action, children }: SectionProps) {
  return (
    <View className="gap-3">
      <View className="flex-row items-center justify-between gap-3">
        <Text variant="label" role="heading" aria-level={2} className="shrink">
          {title}
        </Text>
        {action ? <View className="-my-3">{action}</View> : null}
      </View>
      {children}
    </View>
  );
}
