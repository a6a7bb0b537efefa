import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors } from '../../theme';
import { imageSizes, type ShareFormat } from '../formats';

/** Shows the captured image as large as the available space allows, or a spinner without `uri`. */
export function PosterPreview({ format, uri }: { format: ShareFormat; uri: string | undefined }) {
  const { t } = useTranslation();
  const [available, setAvailable] = useState({ width: 0, height: 0 });
  const { width, height } = imageSizes[format];
  const scale = Math.min(available.width / width, available.height / height);
  return (
    <View
      className="flex-1 items-center justify-center"
      onLayout={({ nativeEvent }) => setAvailable(nativeEvent.layout)}
    >
      <View
        className="absolute items-center justify-center overflow-hidden rounded-field border border-line bg-card"
        style={{ width: width * scale, height: height * scale }}
      >
        {uri ? (
          <Image
            accessible
            source={{ uri }}
            accessibilityLabel={t(`share.preview.${format}`)}
            cachePolicy="none"
            style={StyleSheet.absoluteFill}
          />
        ) : (
          <ActivityIndicator aria-label={t('share.rendering')} color={colors.gold} />
        )}
      </View>
    </View>
  );
}
