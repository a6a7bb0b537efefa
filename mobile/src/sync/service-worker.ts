import { Platform } from 'react-native';
import { subscribeToResume } from './connectivity';

const registrationDelayMs = 1000;
const updateIntervalMs = 60 * 60_000;
const reloadPollMs = 500;

/** Returns a predicate that is true while a reload could lose something that the user entered. */
function trackUnsavedInput() {
  let lastInteractionPath: string | undefined;
  for (const type of ['pointerdown', 'keydown', 'input']) {
    const recordPath = () => (lastInteractionPath = location.pathname);
    document.addEventListener(type, recordPath, { capture: true });
  }

  return function hasUnsavedInput() {
    if (lastInteractionPath === undefined) return false;
    // The stack keeps earlier screens mounted, so this also finds their fields.
    const hasOpenForm = document.querySelector('input, textarea, [role=dialog]') !== null;
    return hasOpenForm || lastInteractionPath === location.pathname;
  };
}

function reloadOnNewRelease() {
  const hasUnsavedInput = trackUnsavedInput();
  let wasControlled = navigator.serviceWorker.controller !== null;

  function reloadWhenSafe() {
    if (hasUnsavedInput()) setTimeout(reloadWhenSafe, reloadPollMs);
    else location.reload();
  }

  navigator.serviceWorker.addEventListener('controllerchange', () => {
    // The first controller caches the release that is already running.
    if (wasControlled) reloadWhenSafe();
    wasControlled = true;
  });
}

async function installLatestRelease(scriptUrl: string) {
  try {
    const registration = await navigator.serviceWorker.register(scriptUrl);
    await registration.update();
  } catch {
    // The server is unreachable. The installed release keeps working, and a later check retries.
  }
}

/**
 * Lets the web app reopen offline and update itself. Call it after the first screen's downloads,
 * because installing the worker downloads the rest of the app.
 */
export function registerServiceWorker() {
  if (Platform.OS !== 'web' || !('serviceWorker' in navigator)) return;
  // scripts/finalize-web-export.mts generates the worker and adds this tag.
  const scriptUrl = document.querySelector<HTMLMetaElement>('meta[name=service-worker]')?.content;
  if (!scriptUrl) return;

  const checkForRelease = () => void installLatestRelease(scriptUrl);
  reloadOnNewRelease();
  setTimeout(checkForRelease, registrationDelayMs);
  setInterval(checkForRelease, updateIntervalMs);
  subscribeToResume(checkForRelease);
}
