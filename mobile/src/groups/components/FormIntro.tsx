import { View } from 'react-native';
import { Text } from '../../components/ui';

export function FormIntro({ heading, body }: { heading: string; body: string }) {
  return (
    <View className="gap-1">
      <Text variant="heading" role="heading" aria-level={2}>
        {heading}
      </Text>
      <Text variant="small" color="muted">
        {body}
      </Text>
    </View>
  );
}
