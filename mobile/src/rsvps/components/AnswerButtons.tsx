import type { Matchday } from '@fullside/core/wire';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/ui';
import { useAnswer } from '../useAnswer';

type AnswerButtonsProps = {
  matchday: Matchday;
  /** Smaller and without gold, for use beside another main button. */
  compact?: boolean;
};

export function AnswerButtons({ matchday, compact }: AnswerButtonsProps) {
  const { t } = useTranslation();
  const { isIn, isOut, answerIn, answerOut } = useAnswer(matchday);
  const promptVariant = compact ? 'action' : 'gold';
  return (
    <View className="flex-row gap-2">
      <Button
        className="flex-1"
        compact={compact}
        variant={isIn ? 'good' : promptVariant}
        icon={isIn ? 'checkmark-circle' : undefined}
        label={t('rsvps.in')}
        onPress={answerIn}
      />
      <Button
        className="flex-1"
        compact={compact}
        variant={isOut ? 'danger' : 'secondary'}
        icon={isOut ? 'close-circle' : undefined}
        label={t('rsvps.out')}
        onPress={answerOut}
      />
    </View>
  );
}
