/** Stands in for SMS or mail. Set `down` to make the service fail. */
export function createOutbox() {
  const outbox = {
    sent: [],
    down: false,
    async check() {
      if (outbox.down) {
        throw new Error('The service is down.');
      }
    },
    async send(message) {
      await outbox.check();
      outbox.sent.push(message);
    },
    async close() {},
  };
  return outbox;
}
