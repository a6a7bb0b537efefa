import { standingOf } from '@fullside/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/ui';
import type { OptimisticMatchday } from '../../sync';
import { useAnswer } from '../useAnswer';
import { findPendingAnswer } from '../viewer-status';

type AnswerButtonsProps = {
  matchday: OptimisticMatchday;
  /** Smaller and without gold, for use beside another main button. */
  compact?: boolean;
};

/** In turns green only once the server has given the viewer a spot. */
function getInButtonStyle({ matchday, compact }: AnswerButtonsProps) {
  const { membershipId } = matchday.viewer;
  const status = standingOf(matchday, membershipId)?.status;
  if (findPendingAnswer(matchday, membershipId) === 'in')
    return { variant: 'secondary', icon: 'cloud-upload-outline' } as const;
  if (status === 'waitlist') return { variant: 'secondary', icon: 'hourglass-outline' } as const;
  if (status === 'in') return { variant: 'good', icon: 'checkmark-circle' } as const;
  return { variant: compact ? 'action' : 'gold' } as const;
}

export function AnswerButtons({ matchday, compact }: AnswerButtonsProps) {
  const { t } = useTranslation();
  const { isOut, answerIn, answerOut } = useAnswer(matchday);
  return (
    <View className="flex-row gap-2">
      <Button
        {...getInButtonStyle({ matchday, compact })}
        className="flex-1"
        compact={compact}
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
