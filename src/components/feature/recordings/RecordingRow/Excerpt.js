import {firstCharacters, formatDuration} from '#contract';
import {AppText} from '../../../common';
import {MarkedText} from '../MarkedText';

const PREVIEW_CHARACTERS = 120;
const SOURCES = {title: 'Title', note: 'Note'};

function Hit({hit}) {
  const {source, speaker, atSec} = hit;
  const place = [
    speaker === 'me' ? 'You' : SOURCES[source],
    atSec !== null && formatDuration(atSec),
  ].filter(Boolean);
  return (
    <AppText variant="small">
      {place.length > 0 && (
        <AppText tone="accent" weight="semibold">
          {`${place.join(' ')}  `}
        </AppText>
      )}
      <MarkedText {...hit} />
    </AppText>
  );
}

/** The passage that a search found, or else how the call opened. */
export function Excerpt({recording: {hit, previewText}}) {
  if (hit) {
    return <Hit hit={hit} />;
  }
  const opening = firstCharacters(previewText ?? '', PREVIEW_CHARACTERS);
  return opening ? (
    <AppText variant="small">
      {opening === previewText ? opening : `${opening.trimEnd()}…`}
    </AppText>
  ) : null;
}
