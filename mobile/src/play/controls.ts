import { deriveFixtureId, findLiveFixture, getOpeningMatchups, needsWinner } from '@fullside/core';
import type { Matchday } from '@fullside/core/wire';
import { CommonActions, StackActions, useNavigation } from '@react-navigation/native';
import { requestConfirmation, showToast } from '../components/ui';
import { i18n } from '../i18n';
import { useEnqueue, useMatchday } from '../sync';

function describeFinish(matchday: Matchday) {
  const pendingCount = matchday.fixtures.filter(({ state }) => state === 'pending').length;
  if (pendingCount === matchday.fixtures.length) return i18n.t('play.finish.nothingPlayed');

  const live = findLiveFixture(matchday);
  const sentences = [
    live && i18n.t('play.finish.endsLiveGame', { home: live.homeScore, away: live.awayScore }),
    pendingCount > 0 && i18n.t('play.finish.dropsUnplayed', { count: pendingCount }),
    i18n.t('play.finish.body'),
  ];
  return sentences.filter(Boolean).join(' ');
}

/** Start and Finish. Each opens the next screen, in place of the current one with `replace`. */
export function useMatchdayControls(matchdayId: string, { replace = false } = {}) {
  const navigation = useNavigation();
  const matchday = useMatchday(matchdayId).data;
  const enqueue = useEnqueue(matchdayId);

  function openScreen(name: 'Live' | 'Result') {
    const params = { matchdayId };
    navigation.dispatch(
      replace ? StackActions.popTo(name, params) : CommonActions.navigate(name, params),
    );
  }

  function startMatchday() {
    if (!matchday) return;
    const fixtureIds = getOpeningMatchups(matchday).map(deriveFixtureId);
    if (enqueue({ type: 'start', body: { fixtureIds } })) openScreen('Live');
  }

  async function confirmFinish(current: Matchday) {
    const confirmed = await requestConfirmation({
      title: i18n.t('play.finish.title'),
      body: describeFinish(current),
      confirmLabel: i18n.t('play.finish.action'),
      cancelLabel: i18n.t('play.finish.notYet'),
    });
    if (confirmed && enqueue({ type: 'finish' })) openScreen('Result');
  }

  function finishMatchday() {
    if (!matchday) return;
    const liveFixture = findLiveFixture(matchday);
    if (liveFixture && needsWinner(matchday, liveFixture)) {
      showToast(i18n.t('play.finish.needsWinner'), { tint: 'accent', icon: 'trophy-outline' });
      openScreen('Live');
    } else {
      void confirmFinish(matchday);
    }
  }

  return { startMatchday, finishMatchday };
}
