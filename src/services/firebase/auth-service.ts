import {
  onAuthStateChanged,
  signInWithCustomToken,
  signInWithEmailAndPassword,
  signOut,
  type Auth,
  type User,
} from 'firebase/auth';

import type { Unsubscribe } from '../unsubscribe';
import { runFirebaseRequest } from './firebase-errors';

export interface Account {
  uid: string;
  email: string | null;
  isEmailVerified: boolean;
}

/** Every method rejects with an AppError. */
export interface AuthService {
  /** Reports the account once the saved credential is loaded, then on each sign-in and sign-out. */
  watchAccount(listener: (account: Account | null) => void): Unsubscribe;
  signInWithPassword(email: string, password: string): Promise<void>;
  signInWithToken(customToken: string): Promise<void>;
  signOut(): Promise<void>;
  /** Returns a valid ID token, refreshed if necessary, or null when signed out. */
  getIdToken(): Promise<string | null>;
}

function buildAccount(user: User | null): Account | null {
  return user && { uid: user.uid, email: user.email, isEmailVerified: user.emailVerified };
}

export function createAuthService(auth: Auth): AuthService {
  return {
    watchAccount: (listener) => onAuthStateChanged(auth, (user) => listener(buildAccount(user))),
    async signInWithPassword(email, password) {
      await runFirebaseRequest(() => signInWithEmailAndPassword(auth, email, password));
    },
    async signInWithToken(customToken) {
      await runFirebaseRequest(() => signInWithCustomToken(auth, customToken));
    },
    signOut: () => runFirebaseRequest(() => signOut(auth)),
    getIdToken: () =>
      runFirebaseRequest(async () => {
        await auth.authStateReady();
        return (await auth.currentUser?.getIdToken()) ?? null;
      }),
  };
}
