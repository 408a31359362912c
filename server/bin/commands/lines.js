import {askServer} from '../control.js';

const day = time => time.slice(0, 10);

function describe({
  numberE164,
  status,
  ownerE164,
  state,
  planKind,
  idleSince,
  warnedAt,
  restsUntil,
}) {
  const facts = [
    ownerE164 && `${ownerE164}, line ${state}, plan ${planKind}`,
    idleSince && `idle since ${day(idleSince)}`,
    warnedAt && `warned ${day(warnedAt)}`,
    restsUntil && `until ${day(restsUntil)}`,
  ];
  return `${numberE164}  ${status.padEnd(8)}  ${facts.filter(Boolean).join(', ')}`.trim();
}

export async function list({dataDir}, {json}) {
  const lines = await askServer(dataDir, 'listLines');
  console.log(json ? JSON.stringify({lines}) : lines.map(describe).join('\n'));
}

export async function add({dataDir}, numbers) {
  const {added, present} = await askServer(
    dataDir,
    'addLines',
    numbers.flatMap(text => text.split(',')).filter(Boolean),
  );
  added.forEach(number => console.log(`Added ${number}.`));
  present.forEach(number => console.log(`${number} is already in the pool.`));
}

export async function remove({dataDir}, number) {
  const {numberE164, stillInSettings} = await askServer(
    dataDir,
    'removeLine',
    number,
  );
  console.log(`Removed ${numberE164}.`);
  if (stillInSettings) {
    console.log(
      'Take it out of SAIDSO_LINES too, or it returns at the next start.',
    );
  }
}

export async function warn({dataDir}, number) {
  const {numberE164, releasableAt} = await askServer(
    dataDir,
    'warnLine',
    number,
  );
  console.log(
    `Texted the owner. ${numberE164} can be released from ${releasableAt}.`,
  );
}

export async function release({dataDir}, number) {
  const {numberE164, restsUntil} = await askServer(
    dataDir,
    'releaseLine',
    number,
  );
  console.log(
    `Released ${numberE164}. It rests until ${day(restsUntil)}, and its owner keeps their recordings.`,
  );
}
