import { EventEmitter } from 'node:events';

import { createSocketPushGateway } from '../pushGateway';

class FakeSocket extends EventEmitter {
  auth = {};
  active = false;
  connect = jest.fn(() => (this.active = true));

  disconnect() {
    this.active = false;
    this.emit('disconnect');
  }
}

let mockSocket: FakeSocket;
jest.mock('socket.io-client', () => ({ io: () => mockSocket }));

function createRegisteredGateway() {
  mockSocket = new FakeSocket();
  const gateway = createSocketPushGateway('http://127.0.0.1');
  gateway.register('token-1');
  return gateway;
}

test('each change of an event is a message of its own', () => {
  const handler = jest.fn();
  createRegisteredGateway().onMessage(handler);

  mockSocket.emit('changes', [{ topic: 'card' }, { topic: 'reward' }]);

  expect(handler.mock.calls).toEqual([[{ topic: 'card' }], [{ topic: 'reward' }]]);
});

test('a renewed token is kept without opening a second connection', () => {
  createRegisteredGateway().register('token-2');

  expect(mockSocket.auth).toEqual({ token: 'token-2' });
  expect(mockSocket.connect).toHaveBeenCalledTimes(1);
});

test('a connection that the server closed is opened again', () => {
  createRegisteredGateway();

  mockSocket.disconnect();
  jest.advanceTimersByTime(5_000);

  expect(mockSocket.connect).toHaveBeenCalledTimes(2);
});

test('an unregistered gateway stays disconnected', () => {
  createRegisteredGateway().unregister();

  jest.advanceTimersByTime(60_000);

  expect(mockSocket.connect).toHaveBeenCalledTimes(1);
});
