import type { Notification } from '@intercity/core/contract/identity/notifications';

/** Brings the server's notifications to the phone. A push vendor would be another implementation. */
export interface PushGateway {
  register(userId: string): Promise<void>;
  /** Called for each notification that arrives. A new listener replaces the last. */
  onMessage(listener: (notification: Notification) => void): void;
  /** Delivers what has come since the last look. It needs no `register`, so a closed app can call it. */
  fetchNow(userId: string): Promise<void>;
  unregister(): Promise<void>;
}
