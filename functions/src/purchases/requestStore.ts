import { SECOND_MS } from '@vieira/core';

const REQUEST_TIMEOUT_MS = 10 * SECOND_MS;

export function requestStore(
  method: 'GET' | 'POST',
  url: string,
  bearerToken: string,
): Promise<Response> {
  return fetch(url, {
    method,
    headers: { authorization: `Bearer ${bearerToken}` },
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
}
