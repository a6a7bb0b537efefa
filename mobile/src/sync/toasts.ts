import { findPlayer } from '@fullside/core';
import { getErrorMessage } from '../api';
import { showToast } from '../components/ui';
import { i18n } from '../i18n';
import type { AccountListeners } from './account-data';

export const toastListeners: AccountListeners = {
  onRefusal(error, action, matchday) {
    if (error.code !== 'spots_full' || action.type !== 'answer') {
      // The server's text says to build again, which would strand the games played offline.
      const body =
        error.code === 'teams_stale'
          ? i18n.t('sync.recovery.keepTeams.toast')
          : getErrorMessage(error);
      showToast(i18n.t('sync.notSentTitle'), { body, tint: 'bad', icon: 'alert-circle-outline' });
      return;
    }
    const { membershipId } = action.body;
    const isForOther = matchday && matchday.viewer.membershipId !== membershipId;
    const title = isForOther
      ? i18n.t('sync.spotsFullForOther', {
          name: findPlayer(matchday, membershipId)?.displayName ?? '',
          position: error.params?.position ?? '',
        })
      : getErrorMessage(error);
    showToast(title, { tint: 'accent', icon: 'hourglass-outline' });
  },

  onStorageError() {
    const body = i18n.t('sync.storageErrorBody');
    showToast(i18n.t('sync.storageErrorTitle'), { body, tint: 'bad', icon: 'save-outline' });
  },
};
