const topicOf = userId => `apps:${userId}`;

/** An account's connected apps, on whichever nodes they are. */
export function createApps({bus}) {
  /** Sends one of the contract's server messages to all, or to one client. */
  const send = (userId, message, clientId) =>
    bus.publish(topicOf(userId), {message, clientId});

  return {
    send,
    announceChange: (userId, subject, id) =>
      send(userId, {type: 'changed', subject, id}),
    /** Closes the sockets of devices whose tokens were revoked. */
    disconnect: (userId, deviceIds) =>
      bus.publish(topicOf(userId), {revoked: deviceIds}),
    listen: (userId, listener) => bus.subscribe(topicOf(userId), listener),
  };
}
