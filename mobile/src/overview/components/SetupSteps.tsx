import type { Group } from '@fullside/core/wire';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, MenuSheet, Row, Rows, Text } from '../../components/ui';
import { InviteSheet } from '../../members';

type Step = { title: string; hint: string; isDone: boolean; onPress: () => void };

function SetupProgress({ steps }: { steps: Step[] }) {
  const { t } = useTranslation();
  const doneCount = steps.filter(({ isDone }) => isDone).length;
  return (
    <View className="gap-2 p-4">
      <Text variant="label">
        {t('overview.setup.progress', { count: doneCount, total: steps.length })}
      </Text>
      <Text variant="heading" role="heading" aria-level={2}>
        {t('overview.setup.title')}
      </Text>
      <View aria-hidden className="mt-1 flex-row gap-1.5">
        {steps.map(({ title, isDone }) => (
          <View
            key={title}
            className={`h-2 flex-1 rounded-full ${isDone ? 'bg-gold' : 'bg-line'}`}
          />
        ))}
      </View>
    </View>
  );
}

function StepRow({ step, stepNumber }: { step: Step; stepNumber: number }) {
  const { t } = useTranslation();
  const { title, hint, isDone, onPress } = step;
  const marker = (
    <View
      aria-hidden
      className={`h-10 w-10 items-center justify-center rounded-full ${isDone ? 'bg-good-soft' : 'bg-gold'}`}
    >
      {isDone ? (
        <Icon name="checkmark" color="good" />
      ) : (
        <Text weight="bold" color="coal">
          {stepNumber}
        </Text>
      )}
    </View>
  );
  const subtitle = isDone ? t('overview.setup.done') : hint;
  return <Row leading={marker} title={title} subtitle={subtitle} onPress={onPress} />;
}

/** What the admin of a group without any matchday does first. */
export function SetupSteps({ group }: { group: Group }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [openSheet, setOpenSheet] = useState<'menu' | 'invite' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const groupId = group.id;

  const steps: Step[] = [
    {
      title: t('overview.invite'),
      hint: t('overview.setup.inviteHint'),
      isDone: group.memberCount > 1,
      onPress: () => setOpenSheet('menu'),
    },
    {
      title: t('overview.setup.regulars'),
      hint: t('overview.setup.regularsHint'),
      isDone: group.regularCount > 0,
      onPress: () => navigation.navigate('Members', { groupId }),
    },
    {
      title: t('overview.scheduleGame'),
      hint: t('overview.setup.scheduleHint'),
      isDone: false,
      onPress: () => navigation.navigate('NewMatchday', { groupId }),
    },
  ];

  return (
    <>
      <Rows testID="setup-steps">
        <SetupProgress steps={steps} />
        {steps.map((step, index) => (
          <StepRow key={step.title} step={step} stepNumber={index + 1} />
        ))}
      </Rows>
      {openSheet === 'menu' && (
        <MenuSheet
          title={t('overview.invite')}
          onClose={closeSheet}
          items={[
            {
              icon: 'share-social-outline',
              title: t('overview.shareInvite'),
              subtitle: t('overview.inviteHint'),
              onPress: () => setOpenSheet('invite'),
            },
            {
              icon: 'clipboard-outline',
              title: t('overview.setup.addNames'),
              subtitle: t('overview.setup.addNamesHint'),
              onPress: () => navigation.navigate('AddPlayers', { groupId }),
            },
          ]}
        />
      )}
      {openSheet === 'invite' && <InviteSheet groupId={groupId} onClose={closeSheet} />}
    </>
  );
}
