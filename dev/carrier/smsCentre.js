import {once} from 'node:events';
import smpp from 'smpp';

const USER = 'saidso';
const PASSWORD = 'testonly';

const numberOf = (address, ton) =>
  ton === smpp.TON.INTERNATIONAL ? `+${address}` : address;

/** An SMPP server on loopback that keeps what it is sent. `tls` is `{key, cert}`. */
export async function startSmsCentre({port = 0, tls} = {}) {
  const texts = [];
  const unfinished = new Map();

  /** The whole text once all its parts are here. */
  function assemble({destination_addr, short_message: {udh, message}}) {
    if (!udh) {
      return message;
    }
    const [, , reference, count, position] = udh[0];
    const key = `${destination_addr} ${reference}`;
    const parts = unfinished.get(key) ?? Array(count).fill(null);
    parts[position - 1] = message;
    unfinished.set(key, parts);
    if (parts.includes(null)) {
      return null;
    }
    unfinished.delete(key);
    return parts.join('');
  }

  function serve(session) {
    let isBound = false;
    const reply = (pdu, fields) => session.send(pdu.response(fields));
    const bind = pdu => {
      isBound = pdu.system_id === USER && pdu.password === PASSWORD;
      reply(pdu, {command_status: isBound ? 0 : smpp.ESME_RINVPASWD});
    };
    session.on('error', () => session.destroy());
    session.on('bind_transceiver', bind).on('bind_transmitter', bind);
    session.on('enquire_link', reply).on('unbind', reply);
    session.on('submit_sm', pdu => {
      if (!isBound) {
        return reply(pdu, {command_status: smpp.ESME_RINVBNDSTS});
      }
      const text = assemble(pdu);
      if (text !== null) {
        texts.push({
          to: numberOf(pdu.destination_addr, pdu.dest_addr_ton),
          from: numberOf(pdu.source_addr, pdu.source_addr_ton),
          text,
          at: new Date(),
        });
      }
      reply(pdu, {message_id: String(pdu.sequence_number)});
    });
  }

  const server = smpp.createServer({...tls}, serve);
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return {
    url: `${tls ? 'smpps' : 'smpp'}://${USER}:${PASSWORD}@127.0.0.1:${server.address().port}`,
    texts,
    async close() {
      server.sessions.forEach(session => session.destroy());
      await new Promise(resolve => server.close(resolve));
    },
  };
}
