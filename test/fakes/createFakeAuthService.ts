import { createRefusal } from '@vieira/core';
import { createStore } from 'zustand/vanilla';
import type { Account, AuthService } from '../../app/services/auth/AuthService';

/** The user id of an address is its local part. A custom token is the address itself. */
export function createFakeAuthService(): AuthService {
  const passwords = new Map<string, string>();
  const store = createStore<{ account: Account | null }>(() => ({ account: null }));

  function authenticate(email: string): Promise<Account> {
    const account = { userId: email.replace(/@.*/, ''), email };
    store.setState({ account });
    return Promise.resolve(account);
  }

  return {
    signUp(email, password) {
      if (passwords.has(email)) return Promise.reject(createRefusal('emailInUse', email));
      passwords.set(email, password);
      return authenticate(email);
    },
    signInWithPassword: (email, password) =>
      passwords.get(email) === password
        ? authenticate(email)
        : Promise.reject(createRefusal('wrongCredentials', email)),
    signInWithCustomToken: authenticate,
    sendPasswordReset: () => Promise.resolve(),
    signOut() {
      store.setState({ account: null });
      return Promise.resolve();
    },
    subscribe(listener) {
      listener(store.getState().account);
      return store.subscribe(({ account }) => listener(account));
    },
  };
}
