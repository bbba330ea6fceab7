import {FakeNetworkMonitor} from '../../test/fakes/FakeNetworkMonitor';
import {LiveSocket} from './LiveSocket';

class FakeWebSocket {
  onopen?: () => void;
  onmessage?: (event: {data: string}) => void;
  onclose?: (event: {code: number}) => void;
  send = jest.fn();
  close = jest.fn();

  constructor(readonly url: string) {
    sockets.push(this);
  }
}

let sockets: FakeWebSocket[];
let networkMonitor: FakeNetworkMonitor;
let gateway: LiveSocket;

beforeEach(() => {
  sockets = [];
  Object.assign(globalThis, {WebSocket: FakeWebSocket});
  networkMonitor = new FakeNetworkMonitor();
  gateway = new LiveSocket('https://api.kaha.test', networkMonitor);
  gateway.register('token');
});

afterEach(() => gateway.unregister());

test('sends the token in the first message and not in the URL', () => {
  sockets[0].onopen?.();

  expect(sockets[0].url).toBe('wss://api.kaha.test/live');
  expect(sockets[0].send.mock.calls).toEqual([['{"token":"token"}']]);
});

test('reconnects after a close, with a growing delay', () => {
  sockets[0].onclose?.({code: 1006});
  jest.advanceTimersByTime(1_000);
  sockets[1].onclose?.({code: 1006});

  jest.advanceTimersByTime(999);
  expect(sockets).toHaveLength(2);
  jest.advanceTimersByTime(1_001);
  expect(sockets).toHaveLength(3);
});

test('replaces a socket that misses its heartbeats', () => {
  sockets[0].onmessage?.({data: '{"type":"heartbeat"}'});

  jest.advanceTimersByTime(59_000);
  expect(sockets).toHaveLength(1);
  jest.advanceTimersByTime(1_000);
  expect(sockets).toHaveLength(2);
  expect(sockets[0].close).toHaveBeenCalled();
});

test('reconnects as soon as the network returns', () => {
  networkMonitor.setOnline(false);
  networkMonitor.setOnline(true);

  expect(sockets).toHaveLength(2);
});

test('asks for a refetch when the server refuses the session', () => {
  const handler = jest.fn();
  gateway.onMessage(handler);

  sockets[0].onclose?.({code: 4401});

  expect(handler.mock.calls).toEqual([[{type: 'stale'}]]);
});

test('stays closed after unregistration', () => {
  gateway.unregister();

  jest.advanceTimersByTime(120_000);

  expect(sockets).toHaveLength(1);
  expect(sockets[0].close).toHaveBeenCalled();
});
