/** @flow strict-local */

import type { CodegenTypes, TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

export interface Spec extends TurboModule {
  /** Keeps a WebSocket to url open, authenticated by token, until stop() or close code 4401. */
  start(url: string, token: string): Promise<void>;

  /** Closes the WebSocket and discards the token. */
  stop(): Promise<void>;

  /** Emits each text frame on iOS. Android runs the PushFrame headless task instead. */
  +onFrame: CodegenTypes.EventEmitter<string>;
}

export default (TurboModuleRegistry.getEnforcing<Spec>('PushSocket'): Spec);
