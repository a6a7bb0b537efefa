import { View } from 'react-native';
import { Icon, Pop, Text, tints } from '../../components/ui';
import { getViewerStatus } from '../viewer-status';
import { CheckInButton } from './CheckInButton';
import type { MatchdayProps } from './matchday-props';

export function StatusCard({ matchday, now }: MatchdayProps) {
  const { tint, icon, title, body } = getViewerStatus(matchday, now);
  return (
    <View className={`gap-3 rounded-card p-4 ${tints[tint]}`}>
      <View
        accessible
        aria-live="polite"
        testID="viewer-status"
        className="flex-row items-center gap-3"
      >
        <Pop trigger={title}>
          <Icon name={icon} size={36} color={tint} />
        </Pop>
        <View className="flex-1">
          <Text variant="heading" color={tint === 'muted' ? 'ink' : tint}>
            {title}
          </Text>
          <Text variant="small">{body}</Text>
        </View>
      </View>
      <CheckInButton matchday={matchday} now={now} />
    </View>
  );
}
