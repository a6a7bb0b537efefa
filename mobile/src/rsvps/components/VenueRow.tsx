import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, IconTile, Text, Touchable } from '../../components/ui';
import { openVenueInMaps } from '../maps';

/** Unlike `Row`, never truncates: the end of a venue often names the pitch. */
export function VenueRow({ venue }: { venue: string }) {
  const { t } = useTranslation();
  return (
    <Touchable
      className="flex-row items-center gap-3 px-4 py-3"
      onPress={() => openVenueInMaps(venue)}
    >
      <IconTile name="location-outline" />
      <View className="flex-1">
        <Text weight="semibold">{venue}</Text>
        <View className="flex-row items-center gap-1">
          <Text variant="caption" color="muted">
            {t('rsvps.details.openMap')}
          </Text>
          <Icon name="open-outline" size={13} color="muted" />
        </View>
      </View>
    </Touchable>
  );
}
