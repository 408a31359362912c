import {createHash} from 'node:crypto';
import {Readable} from 'node:stream';
import {makeZip} from 'client-zip';
import {formatNumber, transcriptAsText} from '#contract';
import {findListedIds} from '../queries.js';
import {findSegments} from '../transcripts/queries.js';
import {eachChosen} from './queries.js';
import {
  checksumLine,
  createNamer,
  INDEX_HEADING,
  indexLine,
  timeWithZone,
} from './rules.js';

async function* entriesOf({db, storage}, request) {
  const {userId, names, timeZone} = request;
  const nameFiles = createNamer(request);
  const checksums = [];
  const index = [INDEX_HEADING];

  function textEntry(name, text, lastModified) {
    const sha256 = createHash('sha256').update(text).digest('hex');
    checksums.push(checksumLine(sha256, name));
    return {name, input: text, lastModified};
  }

  /** Null for a recording deleted since the export began. Any other gap must fail the download. */
  const openAudio = ({id, audioKey}) =>
    storage.read(audioKey).catch(async error => {
      if ((await findListedIds(db, {userId, ids: [id]})).length > 0) {
        throw error;
      }
      return null;
    });

  async function transcriptOf(row) {
    const segments = await findSegments(db, row.id);
    return (
      segments.length > 0 &&
      transcriptAsText({
        ...row,
        segments,
        complete: row.transcriptState === 'complete',
        them: names[row.remoteE164] || formatNumber(row.remoteE164),
        when: timeWithZone(row.startedAt, timeZone),
      })
    );
  }

  for await (const row of eachChosen(db, request)) {
    const audio = await openAudio(row);
    if (!audio) {
      continue;
    }
    const files = nameFiles(row);
    try {
      yield {name: files.audio, input: audio, lastModified: row.startedAt};
    } finally {
      audio.destroy();
    }
    checksums.push(checksumLine(row.sha256, files.audio));

    const transcript = await transcriptOf(row);
    if (transcript) {
      yield textEntry(files.transcript, transcript, row.startedAt);
    } else {
      files.transcript = '';
    }
    index.push(indexLine({...row, files}, request));
  }
  yield textEntry('index.csv', index.join(''));
  yield {name: 'SHA256SUMS.txt', input: checksums.join('')};
}

/** A ZIP that is made as fast as it is read, one recording at a time. */
export const streamArchive = (context, request) =>
  Readable.fromWeb(makeZip(entriesOf(context, request)));
