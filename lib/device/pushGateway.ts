import { io, type Socket } from 'socket.io-client';

export type ChangeTopic =
  | 'order'
  | 'card'
  | 'receipt'
  | 'coupon'
  | 'reward'
  | 'gift'
  | 'notification'
  | 'user'
  | 'board'
  | 'store'
  | 'menu'
  | 'notice';

/** Says only what changed; the app refetches the data. */
export interface ChangeMessage {
  topic: ChangeTopic;
  id?: string;
  status?: string;
  storeId?: string;
}

export interface PushGateway {
  /** Connects as the session of `token`. An open connection keeps it for its next reconnect. */
  register(token: string): void;
  unregister(): void;
  onMessage(handler: (message: ChangeMessage) => void): () => void;
  onConnectionChange(handler: (isConnected: boolean) => void): () => void;
  /** Receives the `board` messages of `storeId` until the connection ends. Operators only. */
  subscribeStore(storeId: string): void;
}

const RECONNECT_DELAY_MS = 5_000;

type ChangeSocket = Socket<
  { changes: (messages: ChangeMessage[]) => void },
  { subscribe_store: (payload: { storeId: string }) => void }
>;

export function createSocketPushGateway(apiUrl: string): PushGateway {
  const socket: ChangeSocket = io(apiUrl, {
    transports: ['websocket'],
    autoConnect: false,
    forceNew: true,
  });
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;

  // Socket.IO does not reconnect after the server closed or refused the connection, which also
  // happens to a valid session: on a role change, or while the database is down.
  function scheduleReconnect() {
    clearTimeout(reconnectTimer);
    if (!socket.active) reconnectTimer = setTimeout(() => socket.connect(), RECONNECT_DELAY_MS);
  }
  socket.on('disconnect', scheduleReconnect).on('connect_error', scheduleReconnect);

  return {
    register(token) {
      socket.auth = { token };
      if (!socket.active) socket.connect();
    },
    unregister() {
      socket.disconnect();
      clearTimeout(reconnectTimer);
    },
    onMessage(handler) {
      const handleEach = (messages: ChangeMessage[]) =>
        messages.forEach((message) => handler(message));
      socket.on('changes', handleEach);
      return () => socket.off('changes', handleEach);
    },
    onConnectionChange(handler) {
      const reportState = () => handler(socket.connected);
      socket.on('connect', reportState).on('disconnect', reportState);
      return () => socket.off('connect', reportState).off('disconnect', reportState);
    },
    subscribeStore: (storeId) => socket.emit('subscribe_store', { storeId }),
  };
}
