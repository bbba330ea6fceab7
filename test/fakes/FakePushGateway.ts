import type {LiveEvent} from '../../src/api/generated';
import type {PushGateway} from '../../src/services/PushGateway';

export class FakePushGateway implements PushGateway {
  /** Every token that was registered, in order. */
  readonly registrations: string[] = [];
  isRegistered = false;
  private readonly handlers = new Set<(event: LiveEvent) => void>();

  register(token: string): void {
    this.registrations.push(token);
    this.isRegistered = true;
  }

  unregister(): void {
    this.isRegistered = false;
  }

  onMessage(handler: (event: LiveEvent) => void): () => void {
    this.handlers.add(handler);
    return () => this.handlers.delete(handler);
  }

  triggerMessage(event: LiveEvent): void {
    this.handlers.forEach(handler => handler(event));
  }
}
