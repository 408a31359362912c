import {noMicrophone} from './failures.js';

const trackOf = stream => stream.getAudioTracks()[0];

function release(stream) {
  trackOf(stream).stop();
  // On a phone, only this frees the native track.
  stream.release?.();
}

/** The default microphone, followed by the next default if it is unplugged. */
export async function openMicrophone(mediaDevices) {
  let stream;
  let sender;
  let isMuted = false;
  let isClosed = false;

  async function takeDefault() {
    const opened = await mediaDevices.getUserMedia({audio: true});
    if (isClosed) {
      return release(opened);
    }
    stream = opened;
    const track = trackOf(stream);
    track.enabled = !isMuted;
    // With no other microphone, the user can still listen.
    track.onended = () => takeDefault().catch(() => {});
    await sender?.replaceTrack(track);
  }

  await takeDefault().catch(() => Promise.reject(noMicrophone()));

  return {
    sendOver(peer) {
      sender = peer.addTrack(trackOf(stream), stream);
    },
    setMuted(muted) {
      isMuted = muted;
      trackOf(stream).enabled = !muted;
    },
    close() {
      isClosed = true;
      release(stream);
    },
  };
}
