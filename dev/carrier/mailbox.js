import {once} from 'node:events';
import {buffer} from 'node:stream/consumers';
import {callbackify} from 'node:util';
import PostalMime from 'postal-mime';
import {SMTPServer} from 'smtp-server';

const USER = 'saidso';
const PASSWORD = 'testonly';

/** An SMTP server on loopback that keeps what it is sent. Other options go to smtp-server. */
export async function startMailbox({port = 0, ...options} = {}) {
  const mails = [];
  const server = new SMTPServer({
    disabledCommands: options.cert ? [] : ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,

    onAuth: callbackify(async ({username, password}) => {
      if (username !== USER || password !== PASSWORD) {
        throw new Error('Wrong user or password.');
      }
      return {user: username};
    }),

    onData: callbackify(async (stream, {envelope, secure}) => {
      const {subject, text = ''} = await PostalMime.parse(await buffer(stream));
      for (const {address} of envelope.rcptTo) {
        mails.push({
          to: address,
          from: envelope.mailFrom.address,
          subject,
          text: text.trimEnd(),
          secure,
          at: new Date(),
        });
      }
    }),
    ...options,
  });
  // A client that drops its connection is no fault of the mailbox.
  server.on('error', () => {});
  const listener = server.listen(port, '127.0.0.1');
  await once(listener, 'listening');
  return {
    url: `${options.secure ? 'smtps' : 'smtp'}://${USER}:${PASSWORD}@127.0.0.1:${listener.address().port}`,
    mails,
    close: () => new Promise(resolve => server.close(resolve)),
  };
}
