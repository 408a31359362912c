/**
 * Merges the server's per-number counts, latest first, into one group per
 * contact. A number without a contact is its own group, with no `name`.
 */
export function groupCallers(callers, nameFor) {
  const groups = new Map();
  for (const {remoteE164, count, lastAt} of callers) {
    const name = remoteE164 && nameFor(remoteE164);
    const id = name ? `name:${name}` : `number:${remoteE164}`;
    const group = groups.get(id) ?? {id, name, numbers: [], count: 0, lastAt};
    group.numbers.push(remoteE164);
    group.count += count;
    groups.set(id, group);
  }
  return [...groups.values()];
}

/** A caller as a route parameter, which a browser shows in its address bar. */
export const callerParam = e164 => e164?.slice(1) ?? 'unknown';

export const callerFromParam = param =>
  /^\d+$/.test(param) ? `+${param}` : null;
