/** iOS keeps an app running during a call, and at no other time. */
export const createForegroundService = () => ({update() {}, insist() {}});
