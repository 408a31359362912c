const SENTENCE_PAUSE_SEC = 0.8;
const LONGEST_PAUSE_SEC = 2;
const LONG_TURN_SEC = 12;
const LONGEST_TURN_SEC = 30;

const rounded = seconds => Math.round(seconds * 100) / 100;

/** The words that lie in a clip's new parts, on the call's clock. */
function placeWords(words, parts) {
  return words.flatMap(({text, startSec, endSec}) => {
    const middle = (startSec + endSec) / 2;
    const part = parts.find(
      ({fromSec, toSec}) => fromSec <= middle && middle < toSec,
    );
    if (!part) {
      return [];
    }
    const shift = part.startSec - part.fromSec;
    return {
      text,
      startSec: rounded(Math.max(startSec, part.fromSec) + shift),
      endSec: rounded(Math.min(endSec, part.toSec) + shift),
    };
  });
}

function isOverBy(atSec, {startSec, endSec, text}) {
  const [pauseSec, lengthSec] = /[.?!]$/.test(text)
    ? [SENTENCE_PAUSE_SEC, LONG_TURN_SEC]
    : [LONGEST_PAUSE_SEC, LONGEST_TURN_SEC];
  return atSec - endSec >= pauseSec || endSec - startSec >= lengthSec;
}

/** Gathers both sides' words into turns, and lets each go once none can come before it. */
export function createTurns() {
  const held = [];

  function addWord(speaker, word) {
    const turn = held.findLast(each => each.speaker === speaker);
    if (turn && !isOverBy(word.startSec, turn)) {
      turn.text += ` ${word.text}`;
      turn.endSec = word.endSec;
    } else {
      held.push({
        speaker,
        startSec: word.startSec,
        endSec: word.endSec,
        text: word.text,
      });
    }
  }

  function release(settledSec) {
    held.sort((a, b) => a.startSec - b.startSec);
    const open = held.findIndex(
      turn => turn.startSec > settledSec || !isOverBy(settledSec, turn),
    );
    return held.splice(0, open < 0 ? held.length : open);
  }

  return {
    add({speaker, parts, settledSec}, words) {
      placeWords(words, parts).forEach(word => addWord(speaker, word));
      return release(settledSec);
    },
    end: () => release(Infinity),
  };
}
