/** Shows a call that rings in a tab that the user is not looking at. */
export function notifyOfCalls(callService) {
  let shown = null;

  function show() {
    try {
      shown = new Notification('Incoming call', {
        body: 'Open Saidso to answer.',
        icon: '/icon-192.png',
        tag: 'incoming-call',
        requireInteraction: true,
      });
      shown.onclick = () => window.focus();
    } catch {
      // Phones' browsers let no page show one. The tab still rings.
    }
  }

  callService.subscribe(({type, call}) => {
    if (type !== 'call') {
      return;
    }
    if (call.phase !== 'incoming') {
      shown?.close();
      shown = null;
    } else if (!shown && !document.hasFocus()) {
      show();
    }
  });
}
