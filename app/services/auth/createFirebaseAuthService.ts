import { getRefusalReason } from '@vieira/core';
import {
  createUserWithEmailAndPassword,
  onAuthStateChanged,
  sendPasswordResetEmail,
  signInWithCustomToken,
  signInWithEmailAndPassword,
  signOut,
  type User,
  type UserCredential,
} from 'firebase/auth';
import { awaitResponse } from '../firebase/awaitResponse';
import type { FirebaseClients } from '../firebase/createFirebaseClients';
import type { Account, AuthService } from './AuthService';

function getAccount(user: User): Account {
  return { userId: user.uid, email: user.email ?? '' };
}

async function awaitAccount(request: Promise<UserCredential>): Promise<Account> {
  return getAccount((await awaitResponse(request)).user);
}

export function createFirebaseAuthService({ auth }: FirebaseClients): AuthService {
  return {
    signUp: (email, password) =>
      awaitAccount(createUserWithEmailAndPassword(auth, email, password)),
    signInWithPassword: (email, password) =>
      awaitAccount(signInWithEmailAndPassword(auth, email, password)),
    signInWithCustomToken: (token) => awaitAccount(signInWithCustomToken(auth, token)),
    async sendPasswordReset(email, language) {
      auth.languageCode = language;
      try {
        await awaitResponse(sendPasswordResetEmail(auth, email));
      } catch (error) {
        // The result must not reveal whether an account exists.
        if (!getRefusalReason(error, ['wrongCredentials'])) throw error;
      }
    },
    signOut: () => signOut(auth),
    subscribe: (listener) => onAuthStateChanged(auth, (user) => listener(user && getAccount(user))),
  };
}
