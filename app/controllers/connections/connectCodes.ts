import {
  AppError,
  CONNECT_TOKEN_LIFETIME_MS,
  createConnectTokenCallable,
  createRefusal,
  formatConnectCode,
  parseConnectCode,
  redeemConnectTokenCallable,
  type Connection,
} from '@vieira/core';
import { unionBy } from 'es-toolkit';
import type { Session } from '../session/Session';
import { connectionCache } from './connectionStores';
import { receiveConnections } from './receiveConnections';

export interface ConnectCode {
  text: string;
  /** Server time, comparable with a connection's `createdAt`. */
  createdAt: number;
  /** Phone time, so that the countdown is right even if the phone's clock is wrong. */
  expiresAt: number;
}

export async function createConnectCode({ services }: Session): Promise<ConnectCode> {
  const expiresAt = services.clock.getTime() + CONNECT_TOKEN_LIFETIME_MS;
  const { token, createdAt } = await services.functionClient.callFunction(
    createConnectTokenCallable,
    {},
  );
  return { text: formatConnectCode(token), createdAt, expiresAt };
}

/** Rejects with one of `CONNECT_REFUSAL_REASONS` or with a network failure. */
export async function redeemConnectCode(session: Session, code: string): Promise<Connection> {
  const { runtime, services } = session;
  const token = parseConnectCode(code);
  if (token === null) throw createRefusal('foreignCode', 'code is not a connect code');
  if (!runtime.deviceStore.getState().isOnline) {
    throw new AppError('offline', 'Redeeming a connect code needs a connection');
  }

  const connection = await services.functionClient.callFunction(redeemConnectTokenCallable, {
    token,
  });
  const { connections } = connectionCache.getStore(session).getState();
  receiveConnections(
    session,
    unionBy([connection], connections, ({ pairId }) => pairId),
  );
  return connection;
}
