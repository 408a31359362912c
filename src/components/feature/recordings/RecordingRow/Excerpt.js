import {firstCharacters, formatDuration} from '#contract';
import {markedRuns} from '../../../../utils/archive/wording';
import {AppText} from '../../../common';
import {styles} from './style';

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
      {markedRuns(hit).map(({start, text, marked}) =>
        marked ? (
          <AppText
            key={start}
            tone="onAccent"
            weight="semibold"
            style={styles.mark}>
            {text}
          </AppText>
        ) : (
          text
        ),
      )}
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
