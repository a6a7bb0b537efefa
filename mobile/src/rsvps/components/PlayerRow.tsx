import { findPlayer, isRosterEditable, standingOf } from '@fullside/core';
import type { Rsvp } from '@fullside/core/wire';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Text, Touchable } from '../../components/ui';
import { joinParts } from '../../lib';
import { Avatar } from '../../photos';
import { findPendingAnswer } from '../viewer-status';
import type { SectionProps } from './matchday-props';

const markStyles = {
  pending: { color: 'accent', icon: 'cloud-upload-outline' },
  noShow: { color: 'bad', icon: 'alert-circle-outline' },
  cantCome: { color: 'bad', icon: 'close-circle-outline' },
  checkedIn: { color: 'good', icon: 'checkmark-circle-outline' },
} as const;

function findAttendanceMark(rsvp?: Rsvp) {
  if (rsvp?.noShow) return 'noShow';
  if (rsvp?.cantCome) return 'cantCome';
  return rsvp?.checkedInAt ? 'checkedIn' : null;
}

function Mark({ kind }: { kind: keyof typeof markStyles }) {
  const { t } = useTranslation();
  const { color, icon } = markStyles[kind];
  return (
    <View className="flex-row items-center gap-1">
      <Icon name={icon} size={14} color={color} />
      <Text variant="caption" weight="bold" color={color}>
        {t(`rsvps.marks.${kind}`)}
      </Text>
    </View>
  );
}

type PlayerRowProps = SectionProps & { membershipId: string; position: number };

/** A numbered player with their marks. For an admin it opens the player's menu. */
export function PlayerRow({ matchday, membershipId, position, onOpenSheet }: PlayerRowProps) {
  const { t } = useTranslation();
  const player = findPlayer(matchday, membershipId);
  if (!player) return null;

  const { viewer, state } = matchday;
  const rsvp = standingOf(matchday, membershipId)?.rsvp;
  const admin = rsvp && findPlayer(matchday, rsvp.answeredBy);
  const isViewer = membershipId === viewer.membershipId;
  const mark = findPendingAnswer(matchday, membershipId) ? 'pending' : findAttendanceMark(rsvp);
  const details = joinParts([
    isViewer && t('rsvps.marks.you'),
    player.isRegular && t('rsvps.marks.regular'),
    player.isGuest && t('rsvps.marks.guest'),
    !rsvp && !player.hasAccount && t('rsvps.marks.noAccount'),
    admin && t('rsvps.marks.answeredBy', { name: admin.displayName }),
  ]);
  const className = `flex-row items-center gap-3 py-2 pl-3 pr-4 ${isViewer ? 'bg-accent-soft' : 'bg-card'}`;
  const content = (
    <>
      <Text variant="small" weight="semibold" color="muted" className="min-w-5 text-center">
        {position}
      </Text>
      <Avatar person={player} />
      <View className="min-h-10 flex-1 justify-center">
        <Text weight="semibold" numberOfLines={2}>
          {player.displayName}
        </Text>
        <View className="flex-row flex-wrap items-center gap-x-2">
          {mark && <Mark kind={mark} />}
          {details ? (
            <Text variant="caption" color="muted" className="shrink">
              {details}
            </Text>
          ) : null}
        </View>
      </View>
    </>
  );

  const hasMenu =
    viewer.role === 'admin' && player.active && (state === 'open' || isRosterEditable(matchday));
  if (!hasMenu) return <View className={className}>{content}</View>;
  return (
    <Touchable className={className} onPress={() => onOpenSheet({ type: 'player', player })}>
      {content}
      <Icon name="ellipsis-horizontal" size={18} color="muted" />
    </Touchable>
  );
}
