import { findPlayer } from '@fullside/core';
import type { Matchday } from '@fullside/core/wire';
import { getErrorMessage, type ApiError } from '../api';
import { showToast } from '../components/ui';
import { i18n } from '../i18n';
import type { AccountListeners } from './account-data';
import { createEmitter } from './emitter';

const refusalTaps = createEmitter();

/** The sender runs outside the navigator, so a component inside it handles the toast's tap. */
export const subscribeToRefusalTaps = refusalTaps.subscribe;

function showRefusalToast(error: ApiError) {
  showToast(i18n.t('sync.notSentTitle'), {
    // The server's text says to build again, which would orphan the games played offline.
    body:
      error.code === 'teams_stale'
        ? i18n.t('sync.recovery.keepTeams.toast')
        : getErrorMessage(error),
    tint: 'bad',
    icon: 'alert-circle-outline',
    onPress: refusalTaps.emit,
  });
}

function showWaitlistToast(error: ApiError, membershipId: string, matchday?: Matchday) {
  const isForOther = matchday && matchday.viewer.membershipId !== membershipId;
  const title = isForOther
    ? i18n.t('sync.spotsFullForOther', {
        name: findPlayer(matchday, membershipId)?.displayName ?? '',
        position: error.params?.position ?? '',
      })
    : getErrorMessage(error);
  showToast(title, { tint: 'accent', icon: 'hourglass-outline' });
}

export const toastListeners: AccountListeners = {
  onRefusal(error, action, matchday) {
    if (error.code === 'spots_full' && action.type === 'answer') {
      showWaitlistToast(error, action.body.membershipId, matchday);
    } else {
      showRefusalToast(error);
    }
  },

  onStorageError() {
    const body = i18n.t('sync.storageErrorBody');
    showToast(i18n.t('sync.storageErrorTitle'), { body, tint: 'bad', icon: 'save-outline' });
  },
};
