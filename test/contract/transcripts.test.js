import assert from 'node:assert/strict';
import {test} from 'node:test';
import {transcriptAsText, transcriptAsVtt} from '#contract';

const transcript = {
  title: 'Lease --> final',
  them: 'Ann <Legal>',
  when: '7 January',
  complete: true,
  pauses: [{startSec: 5, endSec: 65}],
  segments: [
    {
      speaker: 'them',
      startSec: 1.5,
      endSec: 4,
      text: 'R&D\n\nis < 5',
      originalText: null,
    },
    {
      speaker: 'me',
      startSec: 3601,
      endSec: 3602.25,
      text: 'Fifty.',
      originalText: 'Fifteen.',
    },
  ],
};

test('as text, a transcript has times, speakers, gaps and corrections, and says what made it', () => {
  assert.equal(
    transcriptAsText({...transcript, complete: false}),
    `Lease --> final
Call with Ann <Legal>
7 January
Transcribed by machine. Check quotes against the audio.
This transcript is not complete.

[0:01] Ann <Legal>: R&D is < 5
[0:05] [Not recorded until 1:05]
[1:00:01] Me: Fifty. [corrected]
`,
  );
});

test('as WebVTT, nothing that people typed becomes markup', () => {
  assert.equal(
    transcriptAsVtt(transcript),
    `WEBVTT

NOTE
Lease → final
Call with Ann <Legal>
7 January
Transcribed by machine. Check quotes against the audio.

00:00:01.500 --> 00:00:04.000
<v Ann &lt;Legal&gt;>R&amp;D is &lt; 5

00:00:05.000 --> 00:01:05.000
[Not recorded until 1:05]

01:00:01.000 --> 01:00:02.250
<v Me>Fifty. [corrected]
`,
  );
});
