import {AppState} from 'react-native';
import type {LiveAuthentication, LiveEvent} from '../api/generated';
import type {NetworkMonitor} from './NetworkMonitor';
import type {PushGateway} from './PushGateway';

/** Two missed heartbeats. */
const IDLE_TIMEOUT_MS = 60_000;
const CONNECT_TIMEOUT_MS = 15_000;
const MIN_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 30_000;
const UNAUTHORIZED_CLOSE_CODE = 4401;

/**
 * The WebSocket of live events. The server opens every connection with a
 * `stale` event, so a reconnection causes a refetch of whatever was missed.
 */
export class LiveSocket implements PushGateway {
  private readonly handlers = new Set<(event: LiveEvent) => void>();
  private socket: WebSocket | undefined;
  /** Reconnects after a silence or, with no socket, after the retry delay. */
  private timer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;
  private stopWatchingDevice: (() => void) | undefined;

  constructor(
    private readonly apiUrl: string,
    private readonly networkMonitor: NetworkMonitor,
  ) {}

  register(token: string): void {
    this.unregister();
    this.connect(token);
    this.stopWatchingDevice = this.watchDevice(() => this.connect(token));
  }

  unregister(): void {
    this.stopWatchingDevice?.();
    this.stopWatchingDevice = undefined;
    this.disconnect();
  }

  onMessage(handler: (event: LiveEvent) => void): () => void {
    this.handlers.add(handler);
    return () => this.handlers.delete(handler);
  }

  /** A socket can die unnoticed while the phone is offline or the app is suspended. */
  private watchDevice(reconnect: () => void): () => void {
    let wasOnline = true;
    const unsubscribeFromNetwork = this.networkMonitor.subscribe(isOnline => {
      if (isOnline && !wasOnline) {
        reconnect();
      }
      wasOnline = isOnline;
    });
    const subscription = AppState.addEventListener('change', status => {
      if (status === 'active') {
        reconnect();
      }
    });
    return () => {
      unsubscribeFromNetwork();
      subscription.remove();
    };
  }

  private connect(token: string): void {
    this.disconnect();
    const socket = new WebSocket(`${this.apiUrl.replace(/^http/, 'ws')}/live`);
    this.socket = socket;
    this.scheduleConnection(token, CONNECT_TIMEOUT_MS);
    socket.onopen = () =>
      socket.send(JSON.stringify({token} satisfies LiveAuthentication));
    socket.onmessage = ({data}) => {
      this.failureCount = 0;
      this.scheduleConnection(token, IDLE_TIMEOUT_MS);
      this.emitEvent(JSON.parse(data));
    };
    socket.onclose = ({code}) => {
      this.disconnect();
      this.scheduleConnection(token, this.takeRetryDelayMs());
      if (code === UNAUTHORIZED_CLOSE_CODE) {
        // The refetch gets a 401, which ends the session.
        this.emitEvent({type: 'stale'});
      }
    };
  }

  private disconnect(): void {
    clearTimeout(this.timer);
    if (this.socket) {
      this.socket.onopen = this.socket.onmessage = this.socket.onclose = null;
      this.socket.close();
      this.socket = undefined;
    }
  }

  private scheduleConnection(token: string, delayMs: number): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(() => this.connect(token), delayMs);
  }

  /** The jitter spreads the phones' reconnections after a server restart. */
  private takeRetryDelayMs(): number {
    const delayMs = MIN_RETRY_DELAY_MS * 2 ** this.failureCount++;
    return Math.min(delayMs, MAX_RETRY_DELAY_MS) * (0.5 + Math.random() / 2);
  }

  private emitEvent(event: LiveEvent): void {
    this.handlers.forEach(handler => handler(event));
  }
}
