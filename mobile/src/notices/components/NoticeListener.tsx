import { useLinkTo } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { queryKeys, useSession } from '../../api';
import { services } from '../../services';
import { subscribeToSocketMessages, useQueuedActions } from '../../sync';
import { useNotificationPermission, usePushRegistration } from '../hooks';
import { notifications } from '../notifications';
import { createNoticePresenter } from '../presenter';

/** Prompts at the user's first RSVP, when the purpose of notifications is evident. */
function usePermissionPrompt() {
  const { permission, requestPermission } = useNotificationPermission();
  const isAnswering = useQueuedActions().some(({ action }) => action.type === 'answer');
  useEffect(() => {
    if (isAnswering && permission === 'requestable') requestPermission();
  }, [isAnswering, permission, requestPermission]);
}

/** Presents the notices that arrive while the app runs, and opens the screen of a tapped one. */
export function NoticeListener() {
  const queryClient = useQueryClient();
  const linkTo = useLinkTo();
  const openPath = useEffectEvent((path: string) => linkTo(path));
  usePushRegistration();
  usePermissionPrompt();

  useEffect(() => {
    const presenter = createNoticePresenter((path) => openPath(path));
    const unsubscribers = [
      services.push?.onMessage((message) => {
        void presenter.presentMessage(message);
        void queryClient.invalidateQueries({ queryKey: queryKeys.inbox });
      }),
      subscribeToSocketMessages(({ noticeId }) => {
        if (noticeId) void presenter.presentById(noticeId);
      }),
      notifications?.subscribeToTaps((path) => openPath(path)),
      // The next account on this device must not see this one's notifications.
      useSession.subscribe(({ session }) => {
        if (!session) void notifications?.dismissAll();
      }),
    ];
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe?.());
  }, [queryClient]);

  return null;
}
