import {SAMPLE_RATE} from '../../../src/ports/spool.js';
import {createClipPacker} from './clips.js';
import {createEchoFilter} from './echo.js';
import {joinSamples, STEP} from './samples.js';
import {createUtteranceFinder} from './utterances.js';
import {mayBeVoice} from './voice.js';

const TRACKS = ['them', 'me', 'prompts'];

/**
 * Cuts one call into clips `{speaker, samples, parts, settledSec}`, the same
 * ones however its audio is split into blocks. No later clip has anything new
 * from before `settledSec`.
 */
export function createCallListener() {
  const echo = createEchoFilter();
  const clips = [];
  let leftOver = TRACKS.map(() => new Int16Array());

  const sides = ['them', 'me'].map(speaker => {
    const packer = createClipPacker(clip =>
      clips.push({...clip, speaker, settledSec: 0}),
    );
    const finder = createUtteranceFinder(utterance => {
      const samples = echo.removeFrom(utterance);
      if (mayBeVoice(samples)) {
        packer.add({...utterance, samples});
      }
    });
    return {packer, finder};
  });

  function hearStep(steps) {
    const clipCount = clips.length;
    echo.play(steps.at(-1));
    const unsettled = sides.map(({packer, finder}, side) => {
      finder.hear(steps[side]);
      packer.keepUp(finder.undecided());
      return Math.min(packer.waitingFrom(), finder.undecided().start);
    });
    if (clips.length > clipCount) {
      clips.at(-1).settledSec = Math.min(...unsettled) / SAMPLE_RATE;
    }
  }

  return {
    hear(block) {
      let tracks = TRACKS.map((name, at) =>
        joinSamples([leftOver[at], block[name]]),
      );
      while (tracks[0].length >= STEP) {
        hearStep(tracks.map(track => track.subarray(0, STEP)));
        tracks = tracks.map(track => track.subarray(STEP));
      }
      leftOver = tracks;
      return clips.splice(0);
    },

    end() {
      for (const {packer, finder} of sides) {
        finder.end();
        packer.flush();
      }
      return clips.splice(0);
    },
  };
}
