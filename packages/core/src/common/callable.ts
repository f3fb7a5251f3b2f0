import type * as z from 'zod';

/** The name and payload schemas of a callable Cloud Function, shared by client and server. */
export interface CallableContract<Request, Response> {
  name: string;
  requestSchema: z.ZodType<Request>;
  responseSchema: z.ZodType<Response>;
}

export function defineCallable<Request, Response>(
  name: string,
  requestSchema: z.ZodType<Request>,
  responseSchema: z.ZodType<Response>,
): CallableContract<Request, Response> {
  return { name, requestSchema, responseSchema };
}

export const FUNCTIONS_REGION = 'europe-west1';
