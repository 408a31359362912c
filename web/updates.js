import {registerSW} from 'virtual:pwa-register';
import {toasts} from '../src/hooks/useToast';

const CHECK_EVERY_MS = 60 * 60 * 1000;

/**
 * A new version takes over the cache at once, so the next load has it. An open
 * page is never reloaded unasked: that would drop its call or its typed text.
 */
export function offerUpdates(callService) {
  let onCall = false;
  callService.subscribe(({type, call}) => {
    if (type === 'call') {
      onCall = call.phase !== 'ended';
    }
  });

  registerSW({
    immediate: true,
    onNeedReload() {
      if (!onCall) {
        toasts.showToast('A new version of Saidso is ready.', {
          action: {label: 'Reload', onPress: () => location.reload()},
        });
      }
    },
    onRegisteredSW(_, registration) {
      setInterval(
        () => Promise.allSettled([registration?.update()]),
        CHECK_EVERY_MS,
      );
    },
  });
}
