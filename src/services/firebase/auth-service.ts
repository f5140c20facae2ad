import * as firebaseAuth from 'firebase/auth';

import { AppError, getErrorReason } from '@/domain/app-error';
import type { Language } from '@/domain/languages';

import type { Unsubscribe } from '../unsubscribe';
import { runFirebaseRequest } from './firebase-errors';

export interface Account {
  uid: string;
  /** Null for a paired display. */
  email: string | null;
  isEmailVerified: boolean;
}

/** Every method rejects with an AppError. One that needs an account rejects with `session_expired` without one. */
export interface AuthService {
  /** Reports the account once the saved credential is loaded, then each time the uid changes. */
  watchAccount(listener: (account: Account | null) => void): Unsubscribe;
  signInWithPassword(email: string, password: string): Promise<void>;
  signInWithToken(customToken: string): Promise<void>;
  /** Creates the account and signs it in. */
  createAccount(email: string, password: string): Promise<void>;
  signOut(): Promise<void>;
  /** Returns the cached ID token, refreshed if it has expired by the device's clock, or null when signed out. */
  getIdToken(): Promise<string | null>;
  /** Gets a new ID token from the server, whatever the state of the cached one. */
  refreshIdToken(): Promise<void>;
  /** Returns the account as the server has it now. */
  reloadAccount(): Promise<Account>;
  sendVerificationEmail(language: Language): Promise<void>;
  /** Also resolves for an unknown `email`, so the result does not reveal who has an account. */
  sendPasswordResetEmail(email: string, language?: Language): Promise<void>;
}

function buildAccount(user: firebaseAuth.User): Account {
  return { uid: user.uid, email: user.email, isEmailVerified: user.emailVerified };
}

export function createAuthService(auth: firebaseAuth.Auth): AuthService {
  async function getUser(): Promise<firebaseAuth.User | null> {
    await auth.authStateReady();
    return auth.currentUser;
  }

  function runUserRequest<Result>(request: (user: firebaseAuth.User) => Promise<Result>): Promise<Result> {
    return runFirebaseRequest(async () => {
      const user = await getUser();
      if (!user) throw new AppError('session_expired', 'The request requires auth.currentUser');
      return request(user);
    });
  }

  return {
    watchAccount: (listener) => firebaseAuth.onAuthStateChanged(auth, (user) => listener(user && buildAccount(user))),
    async signInWithPassword(email, password) {
      await runFirebaseRequest(() => firebaseAuth.signInWithEmailAndPassword(auth, email, password));
    },
    async signInWithToken(customToken) {
      await runFirebaseRequest(() => firebaseAuth.signInWithCustomToken(auth, customToken));
    },
    async createAccount(email, password) {
      await runFirebaseRequest(() => firebaseAuth.createUserWithEmailAndPassword(auth, email, password));
    },
    signOut: () => runFirebaseRequest(() => firebaseAuth.signOut(auth)),
    getIdToken: () => runFirebaseRequest(async () => (await getUser())?.getIdToken() ?? null),
    async refreshIdToken() {
      await runUserRequest((user) => user.getIdToken(true));
    },
    reloadAccount: () =>
      runUserRequest(async (user) => {
        await firebaseAuth.reload(user);
        return buildAccount(user);
      }),
    sendVerificationEmail(language) {
      auth.languageCode = language;
      return runUserRequest((user) => firebaseAuth.sendEmailVerification(user));
    },
    async sendPasswordResetEmail(email, language) {
      auth.languageCode = language ?? null;
      try {
        await runFirebaseRequest(() => firebaseAuth.sendPasswordResetEmail(auth, email));
      } catch (error) {
        if (getErrorReason(error) !== 'wrong_credentials') throw error;
      }
    },
  };
}
