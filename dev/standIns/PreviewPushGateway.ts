import type {PushGateway} from '../../src/services/PushGateway';
import {FakePushGateway} from '../../test/fakes/FakePushGateway';

declare global {
  /** Lets tests and the browser's console read the registrations and trigger messages. */
  var pushGateway: PreviewPushGateway;
}

/** The fake gateway, which also relays the events of `socket`. */
export class PreviewPushGateway extends FakePushGateway {
  constructor(private readonly socket: PushGateway) {
    super();
    socket.onMessage(event => this.triggerMessage(event));
  }

  register(token: string): void {
    super.register(token);
    this.socket.register(token);
  }

  unregister(): void {
    super.unregister();
    this.socket.unregister();
  }
}
