import { userSchema, type User } from '@vieira/core';
import { createStore } from 'zustand/vanilla';
import type { UserBackend } from '../../app/services/users/UserBackend';

export interface FakeUserBackend extends UserBackend {
  getUser: (userId: string) => User | undefined;
  /** Also accepts the fields that only the server writes. */
  updateUser: (userId: string, changes: Partial<User>) => Promise<void>;
}

export function createFakeUserBackend(): FakeUserBackend {
  const store = createStore<Partial<Record<string, User>>>(() => ({}));
  const getUser = (userId: string) => store.getState()[userId];
  return {
    getUser,
    fetchOrCreateUser(userId, initialFields) {
      const user = getUser(userId) ?? userSchema.parse(initialFields);
      store.setState({ [userId]: user });
      return Promise.resolve(user);
    },
    updateUser(userId, changes) {
      store.setState({ [userId]: userSchema.parse({ ...getUser(userId), ...changes }) });
      return Promise.resolve();
    },
    watchUser(userId, onData) {
      const deliverUser = () => {
        const user = getUser(userId);
        if (user) onData(user);
      };
      deliverUser();
      return store.subscribe(deliverUser);
    },
  };
}
