import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Platform, Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Surface, type Tone } from '../../theme';
import { IconButton } from './Button';
import { KeyboardAvoidingContainer } from './keyboard';
import { Entrance } from './motion';
import { createMountStack } from './mount-stack';
import { Text } from './Text';

export type SheetFrameProps = {
  title: string;
  subtitle?: string;
  tone?: Tone;
  onClose: () => void;
  /** Always in view, above the keyboard: the main button goes here. */
  footer?: ReactNode;
  children?: ReactNode;
};

/** iOS drops a sheet, picker or share dialog that is presented while another is being dismissed. */
export function runAfterDismissal(present: () => void) {
  if (Platform.OS === 'ios') setTimeout(present, 80);
  else present();
}

const useIsTopSheet = createMountStack();

export function SheetFrame(props: SheetFrameProps & { overlays?: ReactNode }) {
  const { title, subtitle, tone = 'light', onClose, footer, overlays, children } = props;
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isTopSheet = useIsTopSheet();
  const [visible, setVisible] = useState(Platform.OS !== 'ios');
  useEffect(() => runAfterDismissal(() => setVisible(true)), []);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      visible={visible}
      aria-label={title}
      aria-hidden={!isTopSheet}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingContainer>
        <View className="flex-1 justify-end bg-black/60" style={{ paddingTop: insets.top + 24 }}>
          <Entrance offsetY={48} style={{ flexShrink: 1, zIndex: 1 }}>
            <Surface
              tone={tone}
              className="w-full max-w-column shrink self-center rounded-t-sheet bg-card"
              style={{ paddingBottom: insets.bottom + 8 }}
            >
              <View className="mt-2.5 h-1 w-12 self-center rounded-full bg-line" />
              <View className="flex-row gap-3 px-5 pb-2 pt-3">
                <View className="flex-1 justify-center gap-1">
                  <Text variant="heading" role="heading">
                    {title}
                  </Text>
                  {subtitle ? (
                    <Text variant="small" color="muted">
                      {subtitle}
                    </Text>
                  ) : null}
                </View>
                <IconButton icon="close" label={t('common.close')} onPress={onClose} />
              </View>
              {children ? (
                <ScrollView
                  keyboardShouldPersistTaps="handled"
                  className="shrink grow-0"
                  contentContainerClassName="gap-4 px-5 py-3"
                >
                  {children}
                </ScrollView>
              ) : null}
              {footer ? <View className="gap-2 px-5 py-3">{footer}</View> : null}
            </Surface>
          </Entrance>
          <Pressable aria-hidden tabIndex={-1} onPress={onClose} className="absolute inset-0" />
        </View>
      </KeyboardAvoidingContainer>
      {overlays}
    </Modal>
  );
}
