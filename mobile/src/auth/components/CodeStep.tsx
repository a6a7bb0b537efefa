import { limits } from '@fullside/core';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform, View } from 'react-native';
import { OtpInput, type OtpInputRef } from 'react-native-otp-entry';
import { getErrorCode } from '../../api';
import { Button, ErrorCallout, Text, showToast, showErrorToast } from '../../components/ui';
import { fonts, radii, tones } from '../../theme';
import { requestCode, signIn } from '../api';
import { SignInLayout } from './SignInLayout';

const { action, ink, line, row } = tones.light;
const otpTheme = {
  containerStyle: { gap: 6 },
  pinCodeContainerStyle: {
    flex: 1,
    borderRadius: radii.button,
    borderColor: line,
    backgroundColor: row,
  },
  pinCodeTextStyle: { fontFamily: fonts.bold, fontSize: 24, color: ink },
};

export function CodeStep({ email, onBack }: { email: string; onBack: () => void }) {
  const { t } = useTranslation();
  const input = useRef<OtpInputRef>(null);
  const verify = useMutation({
    mutationFn: (code: string) => signIn(email, code),
    onError: (error) => getErrorCode(error) === 'wrong_code' && input.current?.clear(),
  });
  const resend = useMutation({
    mutationFn: () => requestCode(email),
    onSuccess: () => showToast(t('auth.resent')),
    onError: showErrorToast,
  });

  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);

  return (
    <SignInLayout title={t('auth.codeTitle')} hint={t('auth.codeHint', { email })}>
      <OtpInput
        ref={input}
        numberOfDigits={limits.signInCodeLength}
        focusColor={action}
        hideStick
        theme={otpTheme}
        onFilled={(code) => verify.isPending || verify.mutate(code)}
        textInputProps={{
          'aria-label': t('auth.code'),
          // A code is often pasted with spaces, or with the words around it.
          maxLength: undefined,
          onChangeText: (typed) => input.current?.setValue(typed.replace(/\D/g, '')),
        }}
      />
      {verify.isPending && (
        <Text variant="small" color="muted" role="status">
          {t('auth.checking')}
        </Text>
      )}
      <ErrorCallout error={verify.error} />
      {verify.isError && getErrorCode(verify.error) !== 'wrong_code' && (
        <Button label={t('common.retry')} onPress={() => verify.mutate(verify.variables)} />
      )}
      <View>
        <Button
          variant="quiet"
          compact
          label={t('auth.resend')}
          loading={resend.isPending}
          onPress={() => resend.mutate()}
        />
        <Button variant="quiet" compact label={t('auth.changeEmail')} onPress={onBack} />
      </View>
    </SignInLayout>
  );
}
