import { createApi } from '../../../services/api';

let sockets;
let tokens;

class FakeWebSocket {
  send = jest.fn();
  close = jest.fn(() => this.onclose?.());

  constructor(url) {
    this.url = url;
    sockets.push(this);
  }
}

const subscribeToChanges = (listener = () => {}) =>
  createApi({
    baseUrl: 'https://api.example.com',
    tokenStore: { getTokens: () => tokens },
  }).live.subscribeToChanges('org-1', listener);

beforeEach(() => {
  jest.useFakeTimers();
  global.WebSocket = FakeWebSocket;
  sockets = [];
  tokens = { accessToken: 'access-1' };
});

afterEach(() => jest.useRealTimers());

it('sends the access token in the first message and not in the URL', () => {
  subscribeToChanges();

  sockets[0].onopen();

  expect(sockets[0].url).toBe('wss://api.example.com/live');
  expect(sockets[0].send).toHaveBeenCalledWith('{"accessToken":"access-1","orgId":"org-1"}');
});

it('calls the listener on connection and on each notification', () => {
  const listener = jest.fn();
  subscribeToChanges(listener);

  sockets[0].onopen();
  sockets[0].onmessage({ data: '{"type":"changed"}' });

  expect(listener).toHaveBeenCalledTimes(2);
});

it('reconnects with the current access token', () => {
  subscribeToChanges();
  tokens = { accessToken: 'access-2' };

  sockets[0].onclose();
  jest.advanceTimersByTime(1_000);
  sockets[1].onopen();

  expect(sockets[1].send).toHaveBeenCalledWith('{"accessToken":"access-2","orgId":"org-1"}');
});

it('waits longer after each failed connection', () => {
  subscribeToChanges();
  sockets[0].onclose();
  jest.advanceTimersByTime(1_000);

  sockets[1].onclose();
  jest.advanceTimersByTime(999);

  expect(sockets).toHaveLength(2);
});

it('does not reconnect after unsubscribing', () => {
  const unsubscribe = subscribeToChanges();

  unsubscribe();
  jest.runAllTimers();

  expect(sockets[0].close).toHaveBeenCalled();
  expect(sockets).toHaveLength(1);
});
