import {EventEmitter} from 'node:events';
import {RECONNECT_GRACE_SEC, Refusal} from '#contract';

/**
 * The user's side of a call: what their apps are shown, which one has the
 * call, and what it may ask for.
 *
 * Emits `awake` (an app rings), `answered`, `declined` and `connected`.
 */
export class AppLeg extends EventEmitter {
  #call;
  #apps;
  #holder = null;
  #cancelGrace = null;
  #view = {
    phase: null,
    earlyMedia: false,
    recordingId: null,
    writing: null,
    paused: false,
    held: false,
    heldByThem: false,
    cut: null,
    endReason: null,
  };

  constructor(call, apps) {
    super();
    this.#call = call;
    this.#apps = apps;
    call.bridge.on('appConnected', () => this.#onConnected());
    call.bridge.on('appLost', () => this.#onLost());
    call.bridge.on('farHold', ({held}) => this.show({heldByThem: held}));
    call.on('instruction', instruction =>
      call.run(() => this.#obey(instruction)),
    );
    call.once('ended', reason => this.close(reason));
  }

  get isClosed() {
    return this.#view.phase === 'ended';
  }

  show(changes) {
    if (!this.isClosed) {
      Object.assign(this.#view, changes);
      this.#sendSnapshot();
    }
  }

  close(endReason) {
    this.#cancelGrace?.();
    this.show({phase: this.#view.phase && 'ended', writing: null, endReason});
  }

  /** Gives the call to `client` and answers its offer of audio. */
  async connect(client, offer, phase) {
    const earlierHolder = this.#holder;
    this.#holder = client;
    const sdp = await this.#call.bridge.connectApp(offer).catch(() => {
      this.#holder = earlierHolder;
      throw new Refusal(
        'invalid',
        'This device offered no audio that the server can use.',
      );
    });
    if (!this.isClosed && !this.#call.hasEnded) {
      this.show({phase: phase ?? this.#view.phase});
      this.#send({type: 'media', callId: this.#call.id, sdp}, client);
    }
  }

  async #obey({client, message}) {
    if (this.isClosed) {
      return;
    }
    if (message.type === 'catchUp') {
      this.#sendSnapshot(client);
    } else if (message.type === 'signedOut' && this.#isHolder(client)) {
      this.#call.end('hung_up');
    } else if (message.callId === this.#call.id) {
      await this.#act(client, message)?.catch(error => {
        if (!(error instanceof Refusal)) {
          throw error;
        }
        this.#send(
          {type: 'refused', request: message.type, refusal: error.toJSON()},
          client,
        );
      });
    }
  }

  #act(client, message) {
    const {bridge} = this.#call;
    const whileRinging = {
      ringing: async () => this.emit('awake'),
      decline: async () => this.emit('declined'),
      hangUp: async () => this.emit('declined'),
      answer: async ({sdp}) => {
        await this.connect(client, sdp, 'connecting');
        this.emit('answered');
      },
    };
    const whileHolding = {
      hangUp: async () => this.#call.end('hung_up'),
      reconnect: ({sdp}) => this.connect(client, sdp),
      digit: async ({digit}) => bridge.sendDigit(digit),
      hold: async ({held}) => {
        bridge.setHeld(held);
        this.show({held});
      },
      pause: async ({paused}) => {
        if (this.#view.phase === 'active') {
          await bridge.setPaused(paused);
          this.show({paused});
        }
      },
    };
    const allowed = this.#holder
      ? this.#isHolder(client) && whileHolding
      : whileRinging;
    return allowed[message.type]?.(message);
  }

  #isHolder({clientId, deviceId}) {
    return (
      this.#holder?.clientId === clientId && this.#holder.deviceId === deviceId
    );
  }

  #onConnected() {
    this.#cancelGrace?.();
    this.#cancelGrace = null;
    if (!this.isClosed) {
      this.emit('connected');
    }
  }

  #onLost() {
    const talkSec = this.#call.elapsedSec;
    if (!this.isClosed) {
      this.#cancelGrace ??= this.#call.after(RECONNECT_GRACE_SEC, () =>
        this.#call.end('lost', {talkSec}),
      );
    }
  }

  #sendSnapshot(client) {
    const {id, direction, remoteE164, elapsedSec} = this.#call;
    const {writing, paused, ...view} = this.#view;
    if (view.phase) {
      const clientId = this.#holder?.clientId ?? null;
      const recording = recordingState({writing, paused});
      this.#send(
        {
          type: 'call',
          call: {
            id,
            direction,
            remoteE164,
            elapsedSec,
            clientId,
            recording,
            ...view,
          },
        },
        client,
      );
    }
  }

  #send(message, client) {
    this.#apps.send(this.#call.user.id, message, client?.clientId);
  }
}

function recordingState({writing, paused}) {
  if (writing === null) {
    return 'off';
  }
  if (paused) {
    return 'paused';
  }
  return writing ? 'on' : 'failed';
}
