import type { AppError, User, UserSettings } from '@vieira/core';

export interface UserBackend {
  /** Returns the user document, creating it from `initialFields` if there is none. */
  fetchOrCreateUser: (
    userId: string,
    initialFields: UserSettings & { createdAt: number },
  ) => Promise<User>;
  updateUser: (userId: string, changes: Partial<UserSettings>) => Promise<void>;
  watchUser: (
    userId: string,
    onData: (user: User) => void,
    onError: (error: AppError) => void,
  ) => () => void;
}
