import { Suspense } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Callout,
  ErrorBoundary,
  Icon,
  lazyWithRetry,
  SkeletonBlock,
  Stripes,
  Text,
  Touchable,
} from '../../components/ui';
import { copyText } from '../../lib';

const QrCode = lazyWithRetry(() => import('react-native-qrcode-svg'));
const qrCodeSize = 168;

export function InviteCard({ code, link }: { code: string; link: string }) {
  const { t } = useTranslation();
  return (
    <View className="gap-3 overflow-hidden rounded-card bg-page p-5">
      <Stripes />
      <ErrorBoundary fallback={() => <Callout text={t('members.invite.qrUnavailable')} />}>
        <View
          accessible
          role="img"
          aria-label={t('members.invite.qrCode')}
          className="self-center rounded-field bg-white p-5"
        >
          <Suspense fallback={<SkeletonBlock width={qrCodeSize} height={qrCodeSize} />}>
            <QrCode value={link} size={qrCodeSize} />
          </Suspense>
        </View>
      </ErrorBoundary>
      <Touchable
        aria-label={t('members.invite.copyCode', { code })}
        className="items-center pt-1"
        onPress={() => void copyText(code)}
      >
        <Text variant="label">{t('members.invite.code')}</Text>
        <View className="flex-row items-center gap-2">
          <Text variant="stat" color="accent" className="tracking-[5px]">
            {code}
          </Text>
          <Icon name="copy-outline" color="muted" />
        </View>
      </Touchable>
    </View>
  );
}
