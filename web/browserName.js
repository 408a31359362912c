// In order: every browser also claims to be those below it.
const BROWSERS = {
  Edge: /Edg/,
  Firefox: /Firefox|FxiOS/,
  Chrome: /Chrome|CriOS/,
  Safari: /Safari/,
};
const SYSTEMS = {
  iPhone: /iPhone/,
  Android: /Android/,
  Windows: /Windows/,
  Mac: /Macintosh/,
  ChromeOS: /CrOS/,
  Linux: /Linux/,
};

/** "Firefox on Mac", for the list of signed-in devices. */
export function browserName(userAgent) {
  const firstOf = table =>
    Object.keys(table).find(name => table[name].test(userAgent));
  return [firstOf(BROWSERS) ?? 'Browser', firstOf(SYSTEMS)]
    .filter(Boolean)
    .join(' on ');
}
