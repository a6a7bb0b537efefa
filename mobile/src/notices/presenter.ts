import { showToast } from '../components/ui';
import type { PushMessage } from '../services';
import { fetchNotice } from './api';
import { notifications } from './notifications';

/** Resolves to false if the permission isn't granted. */
async function presentNotification(message: PushMessage) {
  if (!notifications || (await notifications.getPermission()) !== 'granted') return false;
  await notifications.present(message);
  return true;
}

/** Presents each notice once, although both the push service and the socket deliver it. */
export function createNoticePresenter(openPath: (path: string) => void) {
  const presentedIds = new Set<string>();

  async function presentMessage(message: PushMessage) {
    if (presentedIds.has(message.noticeId)) return;
    presentedIds.add(message.noticeId);
    const isPresented = await presentNotification(message).catch(() => false);
    if (isPresented) return;
    showToast(message.title, {
      body: message.body,
      icon: 'notifications-outline',
      tint: 'accent',
      onPress: () => openPath(message.path),
    });
  }

  async function presentById(noticeId: string) {
    if (presentedIds.has(noticeId)) return;
    // If the request fails, the notice still reaches the inbox with the next resync.
    const notice = await fetchNotice(noticeId).catch(() => null);
    if (notice) await presentMessage({ ...notice, noticeId });
  }

  return { presentMessage, presentById };
}
