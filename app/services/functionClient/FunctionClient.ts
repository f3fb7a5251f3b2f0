import type { CallableContract } from '@vieira/core';

export interface FunctionClient {
  /** Rejects with an `AppError`. A server refusal keeps its `reason`. */
  callFunction: <Request, Response>(
    contract: CallableContract<Request, Response>,
    request: Request,
  ) => Promise<Response>;
  /** Returns the URL of an HTTP function, for a `path` such as `legal/privacy`. */
  getFunctionUrl: (path: string) => string;
}
