const {testEnvironment} = require('@react-native/jest-preset');

// Not in a globalSetup, where Jest would compile the server as if it were the app.
async function startServer() {
  const {lineNumbers} = await import('../../../dev/numbers.js');
  const {startTestServer} = await import('../../support/server.js');
  const {seedRecording} = await import('../../../dev/seed/recordings.js');
  const server = await startTestServer({settings: {lines: lineNumbers(200)}});
  return {...server, seedRecording: seedRecording.bind(null, server)};
}

/** React Native's environment, with one server for the whole run handed in. */
module.exports = class extends require(testEnvironment) {
  timers = [];

  async setup() {
    await super.setup();
    for (const name of ['setTimeout', 'setInterval']) {
      this.global[name] = (...details) => {
        this.timers.push(global[name](...details));
        return this.timers.at(-1);
      };
    }
    global.testServer ??= await startServer();
    this.global.testServer = global.testServer;
  }

  // On a phone, timers such as the cache's week-long ones end with the process.
  async teardown() {
    this.timers.forEach(clearTimeout);
    await super.teardown();
  }
};
