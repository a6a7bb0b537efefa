import { addCalendarDays, formatCalendarDate, toWallTime } from '@fullside/core';
import type { Notice } from '@fullside/core/wire';
import { useLinkTo } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, IconTile, Text, Touchable } from '../../components/ui';
import { getDeviceTimeZone } from '../../lib';
import { getNoticeIcon } from '../icons';

/** In the device's time zone, because the inbox lists the notices of every group. */
function formatCreatedAt(t: TFunction, createdAt: string, now: Date) {
  const timeZone = getDeviceTimeZone();
  const { date, time } = toWallTime(createdAt, timeZone);
  const today = toWallTime(now, timeZone).date;
  if (date === today) return t('notices.today', { time });
  if (date === addCalendarDays(today, -1)) return t('notices.yesterday', { time });
  return formatCalendarDate(date, 'EEE d MMM');
}

type NoticeCardProps = { notice: Notice; isNew: boolean; now: Date };

export function NoticeCard({ notice, isNew, now }: NoticeCardProps) {
  const { t } = useTranslation();
  const linkTo = useLinkTo();
  return (
    <Touchable
      testID="notice"
      onPress={() => linkTo(notice.path)}
      className="gap-3 rounded-card border border-edge bg-card p-4"
    >
      <View className="flex-row items-center gap-3">
        <IconTile {...getNoticeIcon(notice.kind)} />
        <View className="flex-1">
          <Text variant="caption" weight="semibold" numberOfLines={1}>
            {notice.groupName}
          </Text>
          <Text variant="caption" color="muted">
            {formatCreatedAt(t, notice.createdAt, now)}
          </Text>
        </View>
        {isNew && <Badge tint="accent" label={t('notices.new')} />}
      </View>
      <View className="gap-1">
        <Text weight="bold">{notice.title}</Text>
        <Text variant="small" color="muted">
          {notice.body}
        </Text>
      </View>
    </Touchable>
  );
}
