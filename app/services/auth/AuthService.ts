import type { Language } from '@vieira/core';

export const AUTH_REFUSAL_REASONS = [
  'wrongCredentials',
  'emailInUse',
  'tooManyAttempts',
  'accountDisabled',
] as const;
export type AuthRefusalReason = (typeof AUTH_REFUSAL_REASONS)[number];

export interface Account {
  userId: string;
  email: string;
}

export interface AuthService {
  signUp: (email: string, password: string) => Promise<Account>;
  signInWithPassword: (email: string, password: string) => Promise<Account>;
  signInWithCustomToken: (token: string) => Promise<Account>;
  sendPasswordReset: (email: string, language: Language) => Promise<void>;
  signOut: () => Promise<void>;
  /** Calls `listener` once the stored credentials are loaded, and on each change. */
  subscribe: (listener: (account: Account | null) => void) => () => void;
}
