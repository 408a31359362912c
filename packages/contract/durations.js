const twoDigits = value => String(value).padStart(2, '0');

/** `0:59`, `12:47`, `1:00:01`. Rounds down, as the call clock does. */
export function formatDuration(seconds) {
  const whole = Math.max(0, Math.floor(seconds));
  const hours = Math.floor(whole / 3600);
  const minutes = Math.floor(whole / 60) % 60;
  const head = hours > 0 ? `${hours}:${twoDigits(minutes)}` : minutes;
  return `${head}:${twoDigits(whole % 60)}`;
}
