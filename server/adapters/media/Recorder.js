import {FRAME_BYTES, placeTrack, TRACKS} from '../spool/format.js';
import {mixInto, SILENCE} from './g711.js';
import {samplesOfMs} from './samples.js';
import {TrackClock} from './TrackClock.js';

// Their sum is the most that a killed process loses.
const CHUNK = samplesOfMs(500);
const WAIT_FOR_LATE_PACKETS = samplesOfMs(250);

/** Gathers both sides and the prompts on one clock, and hands them to a spool writer. */
export class Recorder {
  #writer;
  #startedAt;
  #clocks = {them: new TrackClock(), me: new TrackClock()};
  #prompts = [];
  #chunks = [];
  #written = 0;
  #end = 0;
  #paused = false;
  #resumedAt = 0;

  constructor(writer, now) {
    this.#writer = writer;
    this.#startedAt = now;
  }

  /** @param {'them' | 'me'} side */
  add(side, frame, now) {
    const clock = this.#clocks[side];
    // Words from a pause may arrive after it.
    if (clock.isBefore(frame, this.#resumedAt)) {
      return;
    }
    const at = clock.place(frame, now - this.#startedAt, this.#written);
    if (at !== null && !this.#paused) {
      this.#place(TRACKS[side], at, frame.audio);
      this.#end = Math.max(this.#end, at + frame.audio.length);
    }
  }

  addPrompt(samples, now) {
    if (!this.#paused) {
      this.#prompts.push({samples, at: now - this.#startedAt});
    }
  }

  setPaused(paused, now) {
    if (paused === this.#paused) {
      return;
    }
    const at = Math.max(now - this.#startedAt, this.#end);
    const marked = this.#writer.markPaused(paused, at);
    this.#paused = paused;
    this.#resumedAt = at;
    for (const prompt of this.#prompts) {
      prompt.samples = prompt.samples.subarray(0, at - prompt.at);
    }
    return marked;
  }

  tick(now) {
    while (
      now - this.#startedAt >=
      this.#written + CHUNK + WAIT_FOR_LATE_PACKETS
    ) {
      this.#write(CHUNK);
    }
  }

  close(now) {
    const end = Math.max(now - this.#startedAt, this.#end);
    while (this.#written < end) {
      this.#write(Math.min(CHUNK, end - this.#written));
    }
    return this.#writer.close();
  }

  #chunk(index) {
    return (this.#chunks[index] ??= Buffer.alloc(CHUNK * FRAME_BYTES));
  }

  #place(track, at, audio) {
    const chunk = this.#chunk(Math.floor((at - this.#written) / CHUNK));
    const room = CHUNK - (at % CHUNK);
    if (audio.length <= room) {
      placeTrack(chunk, track, at % CHUNK, audio);
    } else {
      placeTrack(chunk, track, at % CHUNK, audio.subarray(0, room));
      this.#place(track, at + room, audio.subarray(room));
    }
  }

  #placePrompts() {
    const audio = Buffer.alloc(CHUNK, SILENCE);
    for (const {samples, at} of this.#prompts) {
      const from = Math.max(0, this.#written - at);
      const room = audio.subarray(Math.max(0, at - this.#written));
      mixInto(room, samples.subarray(from, from + room.length));
    }
    this.#place(TRACKS.prompts, this.#written, audio);
    this.#prompts = this.#prompts.filter(
      ({samples, at}) => at + samples.length > this.#written + CHUNK,
    );
  }

  #write(samples) {
    if (this.#prompts.length > 0) {
      this.#placePrompts();
    }
    this.#writer.write(
      this.#written,
      this.#chunk(0).subarray(0, samples * FRAME_BYTES),
    );
    this.#chunks.shift();
    this.#written += samples;
  }
}
