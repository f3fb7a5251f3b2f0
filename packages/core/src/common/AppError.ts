export type FailureKind =
  | 'offline'
  | 'timeout'
  | 'unavailable'
  | 'unauthenticated'
  | 'denied'
  | 'refused'
  | 'storage'
  | 'unknown';

const RETRYABLE_KINDS: readonly FailureKind[] = [
  'offline',
  'timeout',
  'unavailable',
  'unauthenticated',
  'storage',
];

/** The one failure type that crosses a service boundary, on the phone and on the server. */
export class AppError extends Error {
  readonly kind: FailureKind;
  /** Machine-readable cause of a `refused` failure, such as `tokenExpired`. */
  readonly reason: string | null;

  constructor(
    kind: FailureKind,
    message: string,
    options: { reason?: string; cause?: unknown } = {},
  ) {
    super(message, { cause: options.cause });
    this.name = 'AppError';
    this.kind = kind;
    this.reason = options.reason ?? null;
  }
}

/** Creates the failure for a request that a product rule refuses. */
export function createRefusal(reason: string, message: string, cause?: unknown): AppError {
  return new AppError('refused', message, { reason, cause });
}

export function getFailureKind(error: unknown): FailureKind {
  return error instanceof AppError ? error.kind : 'unknown';
}

/** Returns the refusal reason of `error` if it is one of `reasons`, otherwise null. */
export function getRefusalReason<Reason extends string>(
  error: unknown,
  reasons: readonly Reason[],
): Reason | null {
  return reasons.find((reason) => error instanceof AppError && error.reason === reason) ?? null;
}

export function isRetryableFailure(error: unknown): boolean {
  return RETRYABLE_KINDS.includes(getFailureKind(error));
}
