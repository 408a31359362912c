import {linkAudio} from './audioLink.js';
import {cancelled, offline} from './failures.js';

const SERVER_REPLY_MS = 15000;

/** One call as this device has it: the server's latest snapshot, and the audio. */
export class DeviceCall {
  /** Null until the server has accepted a dial. */
  snapshot = null;
  hasEnded = false;

  constructor({connection, openAudio, onChange, onLost}) {
    Object.assign(this, {connection, openAudio, onChange, onLost});
    this.local = {
      connectedAt: null,
      muted: false,
      speaker: false,
      hasSpeaker: false,
      reconnecting: false,
    };
    this.audio = null;
    this.link = null;
    this.request = null;
    this.standingOrders = {};
  }

  /** Sends `dial` or `answer` with an offer. Resolves once the call is this device's. */
  take(message) {
    if (this.request || this.link) {
      return this.request?.promise;
    }
    const request = {};
    request.promise = new Promise((resolve, reject) =>
      Object.assign(request, {resolve, reject}),
    );
    this.request = request;
    this.sendOffer(request, message).catch(
      error => this.request === request && this.refuse(error),
    );
    return request.promise;
  }

  async sendOffer(request, message) {
    const assertWanted = () => {
      if (this.request !== request) {
        throw cancelled();
      }
    };
    if (!(await this.connection.whenReady())) {
      throw offline();
    }
    assertWanted();
    const audio = await this.openAudio();
    if (this.request !== request) {
      return audio.close();
    }
    this.audio = audio;
    this.applyMute();
    const sdp = await audio.createOffer();
    assertWanted();
    if (!this.connection.send({...message, sdp})) {
      throw offline();
    }
    request.sent = {...message, sdp};
    request.timer = setTimeout(() => this.refuse(offline()), SERVER_REPLY_MS);
  }

  /** Fails the waiting `take`, if there is one, and lets go of the microphone. */
  refuse(error) {
    if (this.request) {
      this.finishRequest().reject(error);
      this.closeAudio();
    }
  }

  finishRequest() {
    const {request} = this;
    this.request = null;
    clearTimeout(request.timer);
    return request;
  }

  update(snapshot) {
    this.snapshot = snapshot;
    if (snapshot.phase === 'active') {
      this.local.connectedAt ??= Date.now() - snapshot.elapsedSec * 1000;
    }
    if (snapshot.clientId && this.request) {
      this.link = linkAudio({
        audio: this.audio,
        connection: this.connection,
        callId: snapshot.id,
        onReconnecting: value => this.setLocal('reconnecting', value),
        onLost: this.onLost,
      });
      if (this.request.outlivedSocket) {
        this.link.noteNewSocket();
      }
      this.finishRequest().resolve();
    }
    this.announce();
  }

  /** Repeats on a new socket whatever the old one may have swallowed. */
  resume(runningCallId) {
    this.link?.noteNewSocket();
    Object.values(this.standingOrders).forEach(order => this.send(order));
    if (this.request?.sent) {
      this.request.outlivedSocket = true;
      // A running call with no snapshot yet is the dial, which did arrive.
      if (this.snapshot || !runningCallId) {
        this.connection.send(this.request.sent);
      }
    }
  }

  send(message) {
    if (this.snapshot) {
      this.connection.send({...message, callId: this.snapshot.id});
    }
  }

  /** Sends a setting that must hold even if the socket is down just now. */
  order(message) {
    this.standingOrders[message.type] = message;
    this.send(message);
    this.applyMute();
  }

  setMuted(muted) {
    this.setLocal('muted', muted);
    this.applyMute();
  }

  applyMute() {
    this.audio?.setMuted(
      this.local.muted || Boolean(this.standingOrders.hold?.held),
    );
  }

  setLocal(name, value) {
    if (!this.hasEnded && this.local[name] !== value) {
      this.local[name] = value;
      this.announce();
    }
  }

  announce() {
    if (this.snapshot) {
      this.onChange({...this.snapshot, ...this.local});
    }
  }

  closeAudio() {
    this.link?.stop();
    this.audio?.close();
    this.audio = null;
  }

  /** `last` is the server's last snapshot, or at least an `endReason`. */
  end(last) {
    const {connectedAt} = this.local;
    this.hasEnded = true;
    this.refuse(cancelled());
    this.closeAudio();
    this.local.reconnecting = false;
    this.snapshot &&= {
      ...this.snapshot,
      phase: 'ended',
      recording: 'off',
      elapsedSec: connectedAt ? (Date.now() - connectedAt) / 1000 : 0,
      ...last,
    };
    this.announce();
  }
}
