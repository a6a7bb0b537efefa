import { setStringAsync } from 'expo-clipboard';
import { Platform, Share } from 'react-native';
import { showToast, showErrorToast } from '../components/ui';
import { i18n } from '../i18n';

export async function copyText(text: string) {
  if (await setStringAsync(text)) showToast(i18n.t('common.copied'));
  else showErrorToast(null);
}

/** A browser reports a closed share sheet as an error. */
export function reportShareError(error: Error) {
  if (error.name !== 'AbortError') showErrorToast(error);
}

/** Opens the system's share sheet. Where a browser has none, the text is copied instead. */
export async function shareText(message: string) {
  if (Platform.OS === 'web' && !('share' in navigator)) await copyText(message);
  else await Share.share({ message }).catch(reportShareError);
}
