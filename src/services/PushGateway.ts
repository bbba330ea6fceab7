import type {LiveEvent} from '../api/generated';

/** Delivers the server's events to a signed-in device. */
export interface PushGateway {
  /** Starts delivery for the session with this bearer token, in place of any earlier one. */
  register(token: string): void;
  unregister(): void;
  /** Returns the function that unsubscribes. */
  onMessage(handler: (event: LiveEvent) => void): () => void;
}
