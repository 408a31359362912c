import {unescape} from 'node:querystring';
import {listOf} from './message.js';

const NUMBER = /^\+?\d{7,18}$/;
const NOBODY = /^(anonymous|restricted|private|unknown|unavailable)$/i;

// A display name may hold angle brackets of its own, so the last pair counts.
const uriIn = address => /<([^<>]*)>[^<>]*$/.exec(address)?.[1] ?? address;

/** The user part of a sip: or tel: URI, without parameters. */
function userOf(uri) {
  const [, sipUser, telUser] =
    /^(?:sips?:([^@]*)@|tel:(.*))/i.exec(uri.trim()) ?? [];
  const user = unescape(sipUser ?? telUser ?? '').split(/[;?:]/)[0];
  const digits = user.replace(/[-.() ]/g, '');
  return NUMBER.test(digits) ? digits : user;
}

const numbersIn = header =>
  listOf(header)
    .map(address => userOf(uriIn(address)))
    .filter(user => NUMBER.test(user));

// One message may write a number both with and without its country code.
const isAmong = (numbers, number) =>
  numbers.some(other => other.slice(-10) === number.slice(-10));

const isWithheld = headers =>
  /\b(id|user|header)\b/i.test(headers.privacy) ||
  /privacy="?(full|uri)/i.test(headers['remote-party-id']) ||
  /@anonymous\.invalid/i.test(headers.from.uri) ||
  NOBODY.test(userOf(headers.from.uri));

function callerOf({headers}, forwarders) {
  if (isWithheld(headers)) {
    return null;
  }
  // Some carriers assert the forwarding number, since it pays for this leg.
  const asserted = numbersIn(headers['p-asserted-identity']).find(
    number => !isAmong(forwarders, number),
  );
  return asserted ?? (userOf(headers.from.uri) || null);
}

// A trunk that we register with sends calls to our account's name, and the
// dialled number only in To. Otherwise To may still name whoever forwarded.
function dialledOf({uri, headers}, account) {
  const target = userOf(uri);
  if (NUMBER.test(target) && target !== account) {
    return target;
  }
  const diverters = numbersIn(headers.diversion);
  const named = [
    ...numbersIn(headers['p-called-party-id']),
    ...numbersIn(`<${headers.to.uri}>`),
  ];
  return named.find(number => !isAmong(diverters, number)) ?? target;
}

/** Who is calling whom, by way of whom. `account` is our user name at the trunk. */
export function partiesOf(invite, account) {
  const to = dialledOf(invite, account);
  const divertedFrom = [];
  for (const number of [
    ...numbersIn(invite.headers.diversion),
    ...numbersIn(invite.headers['history-info']).reverse(),
  ]) {
    if (!isAmong([to, ...divertedFrom], number)) {
      divertedFrom.push(number);
    }
  }
  return {from: callerOf(invite, divertedFrom), to, divertedFrom};
}
