import { AppError, type CallableContract } from '@vieira/core';
import type { FunctionClient } from '../../app/services/functionClient/FunctionClient';

export interface FakeFunctionClient extends FunctionClient {
  /** A function without a handler is unavailable. */
  setHandler: <Request, Response>(
    contract: CallableContract<Request, Response>,
    handler: (request: Request) => Response | Promise<Response>,
  ) => void;
}

export function createFakeFunctionClient(): FakeFunctionClient {
  const handlers = new Map<string, (request: unknown) => unknown>();
  return {
    getFunctionUrl: (path) => `https://functions.example/${path}`,
    setHandler(contract, handler) {
      handlers.set(contract.name, (request) => handler(contract.requestSchema.parse(request)));
    },
    async callFunction(contract, request) {
      const handler = handlers.get(contract.name);
      if (!handler) throw new AppError('unavailable', `No handler for ${contract.name}`);
      return contract.responseSchema.parse(await handler(request));
    },
  };
}
