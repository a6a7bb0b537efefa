import type { Payment } from '@fullside/core/wire';
import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Field } from '../../components/form';
import { Button, QueryState, Section } from '../../components/ui';
import { PhotoSourceSheet, usePhoto } from '../../photos';
import { uploadReceipt } from '../api';
import { useFinanceMutation } from '../hooks';

type ReceiptButtonProps = {
  hasReceipt: boolean;
  loading?: boolean;
  onPicked: (uri: string) => void;
  onRemove?: () => void;
};

function ReceiptButton({ hasReceipt, loading, ...handlers }: ReceiptButtonProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        variant="secondary"
        icon="camera-outline"
        label={t(hasReceipt ? 'finances.receipt.change' : 'finances.receipt.add')}
        loading={loading}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PhotoSourceSheet
          {...handlers}
          title={t('finances.receipt.title')}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

/** Picks a receipt for a payment that is not submitted yet. `uri` is empty without one. */
export function ReceiptField({ uri, onChange }: { uri: string; onChange: (uri: string) => void }) {
  const { t } = useTranslation();
  const hasReceipt = uri !== '';
  return (
    <Field label={t('finances.receipt.optional')} hint={t('finances.receipt.hint')}>
      <View className="flex-row items-center gap-3">
        {hasReceipt && (
          <View className="h-14 w-14 overflow-hidden rounded-button border border-line">
            <Image
              source={{ uri }}
              accessibilityLabel={t('finances.receipt.title')}
              style={StyleSheet.absoluteFill}
            />
          </View>
        )}
        <View className="flex-1">
          <ReceiptButton
            hasReceipt={hasReceipt}
            onPicked={onChange}
            onRemove={hasReceipt ? () => onChange('') : undefined}
          />
        </View>
      </View>
    </Field>
  );
}

export function ReceiptUploadButton({ groupId, payment }: { groupId: string; payment: Payment }) {
  const upload = useFinanceMutation(groupId, (uri: string) => uploadReceipt(payment.id, uri));
  return (
    <ReceiptButton
      hasReceipt={payment.receiptUrl !== null}
      loading={upload.isPending}
      onPicked={upload.mutate}
    />
  );
}

/** Uses the full width at the photo's own aspect ratio, so that a long receipt stays legible. */
export function ReceiptImage({ url }: { url: string }) {
  const { t } = useTranslation();
  const photoQuery = usePhoto(url, 'image');
  const [aspectRatio, setAspectRatio] = useState(1);
  return (
    <Section title={t('finances.receipt.title')}>
      <QueryState query={photoQuery}>
        {(uri) => (
          <View tabIndex={0} className="overflow-hidden rounded-field border border-line">
            <Image
              source={{ uri }}
              accessibilityLabel={t('finances.receipt.title')}
              cachePolicy="memory"
              style={{ aspectRatio }}
              onLoad={({ source }) => setAspectRatio(source.width / source.height)}
            />
          </View>
        )}
      </QueryState>
    </Section>
  );
}
