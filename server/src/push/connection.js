import * as v from 'valibot';
import { WebSocket } from 'ws';
import { computeSha256 } from '../secrets.js';
import { findPushIdentity, findReplay } from './queries.js';
import { firstFrameSchema } from './schemas.js';

// The phone discards its token after 4401, and reconnects after every other code.
const CLOSE_CODES = {
  server_stopping: 1001,
  internal_error: 1011,
  unauthenticated: 4401,
  sphere_suspended: 4403,
  first_frame_timeout: 4408,
};

/** One phone's WebSocket. */
export class PushConnection {
  #dependencies;
  #socket;
  #identity;
  #isAwaitingPong = false;
  #taskQueue = Promise.resolve();

  constructor(dependencies, socket, { firstFrameTimeoutMs }) {
    this.#dependencies = dependencies;
    this.#socket = socket;

    const timer = setTimeout(
      () => this.close('first_frame_timeout'),
      firstFrameTimeoutMs,
    );
    socket.once('close', () => clearTimeout(timer));
    socket.once('message', frame => {
      clearTimeout(timer);
      this.#enqueueTask(() => this.#authenticateFrame(frame));
    });
    socket.on('pong', () => {
      this.#isAwaitingPong = false;
    });
    socket.on('error', error =>
      dependencies.logger.warn({ reason: error.message }, 'Push socket failed'),
    );
  }

  /** Sends `message`, or closes with `closeReason`, when this connection matches `recipient`. */
  handleNotification({ recipient, message, closeReason }) {
    const isRecipient = Object.entries(recipient).some(
      ([key, value]) => this.#identity?.[key] === value,
    );
    if (!isRecipient) {
      return;
    }
    if (closeReason) {
      this.close(closeReason);
    } else {
      this.#enqueueTask(() => this.#sendMessage(message));
    }
  }

  /** Checks the token, user and sphere again, then sends every unexpired offer. */
  replayOffers() {
    if (!this.#identity) {
      return;
    }
    this.#enqueueTask(async () => {
      const { pool, clock } = this.#dependencies;
      const replay = await findReplay(pool, this.#identity, clock.now());
      if (!replay) {
        this.close('unauthenticated');
      } else if (replay.sphereStatus !== 'active') {
        this.close('sphere_suspended');
      } else {
        replay.messages.forEach(message => this.#sendMessage(message));
      }
    });
  }

  /** Sends a ping, or terminates the socket when the previous ping has no pong. */
  checkHeartbeat() {
    if (this.#isAwaitingPong) {
      this.#socket.terminate();
      return;
    }
    this.#isAwaitingPong = true;
    this.#socket.ping();
  }

  close(reason) {
    this.#socket.close(CLOSE_CODES[reason], reason);
  }

  async #authenticateFrame(frame) {
    const { success, output } = v.safeParse(firstFrameSchema, String(frame));
    if (success) {
      this.#identity = await findPushIdentity(
        this.#dependencies.pool,
        computeSha256(output.token),
      );
    }
    if (!this.#identity) {
      this.close('unauthenticated');
      return;
    }
    // Notifications match from here on, and the replay covers everything that committed earlier.
    this.replayOffers();
  }

  #sendMessage(message) {
    this.#socket.send(JSON.stringify(message));
  }

  /** Runs tasks in order, so that a withdrawal never overtakes the replay of its offer. */
  #enqueueTask(task) {
    this.#taskQueue = this.#taskQueue.then(async () => {
      if (this.#socket.readyState !== WebSocket.OPEN) {
        return;
      }
      try {
        await task();
      } catch (error) {
        this.#dependencies.logger.error({ error }, 'Push task failed');
        this.close('internal_error');
      }
    });
  }
}
