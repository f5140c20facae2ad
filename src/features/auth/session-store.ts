import { createStore } from 'zustand/vanilla';

import type { ErrorReason } from '@/domain/app-error';
import { documentSchemas, type StaffUser } from '@/domain/documents';
import { runWithTimeout } from '@/domain/timeout';
import { getDeviceConfigStore } from '@/features/display-settings/device-config-store';
import type { Account } from '@/services/firebase/auth-service';
import { readStoredValue, writeStoredValue } from '@/services/key-value-storage';
import { getQueryClient } from '@/services/query-client';
import type { FormFactor } from '@/services/services';
import { memoizeByServices } from '@/services/services-context';
import type { Unsubscribe } from '@/services/unsubscribe';

import { createRefreshMonitor } from './refresh-monitor';
import { watchStaffUser } from './watch-staff-user';

/** Why Sign-in is shown. With `offline` the credential is kept, and the session resumes by itself. */
type SignOutReason = 'offline' | 'expired' | 'removed';

export type Session =
  | { status: 'checking' }
  | { status: 'signed_out'; reason?: SignOutReason }
  | { status: 'no_staff_user'; account: Account }
  | { status: 'signed_in'; staffUser: StaffUser };

interface PairingGrant {
  custom_token: string;
  user_id: string;
  unit_id: string | null;
}

const STORAGE_KEY = 'session';
const SESSION_CHECK_TIMEOUT_MS = 15_000;

/** A TV has only the display's screens, whichever role signs in. */
export function isDisplaySession(staffUser: StaffUser, formFactor: FormFactor): boolean {
  return formFactor === 'tv' || staffUser.role === 'display';
}

/** Starts from the saved StaffUser, so that routing waits for no request, then follows Auth and the server. */
export const getSessionStore = memoizeByServices((services) => {
  const { auth, database, storage, sqlite, formFactor } = services;
  /** The owner of the data on this device. It is kept while the session is suspended as `offline`. */
  let savedStaffUser = readStoredValue(storage, STORAGE_KEY, documentSchemas.staffUsers);
  let pairingGrant: PairingGrant | null = null;
  /** Auth applies a sign-out only after it has loaded, and first reports the account that it loaded. */
  let signedOutUid: string | undefined;
  let endReason: SignOutReason | undefined;
  let unsubscribeStaffUser: Unsubscribe | undefined;

  const refreshMonitor = createRefreshMonitor(services, {
    onRefresh: resumeSession,
    onGracePeriodEnd: handleGracePeriodEnd,
  });
  const store = createStore<Session>(() => (savedStaffUser ? buildSession(savedStaffUser) : { status: 'checking' }));
  const checkTimer = savedStaffUser ? undefined : setTimeout(suspendSession, SESSION_CHECK_TIMEOUT_MS);

  function buildSession(staffUser: StaffUser): Session {
    if (refreshMonitor.isGracePeriodOver()) return { status: 'signed_out', reason: 'offline' };
    return { status: 'signed_in', staffUser };
  }

  function setSession(session: Session): void {
    clearTimeout(checkTimer);
    // Firestore repeats an unchanged snapshot after each reconnection, which would render every screen again.
    if (JSON.stringify(session) !== JSON.stringify(store.getState())) store.setState(session, true);
  }

  function suspendSession(): void {
    setSession({ status: 'signed_out', reason: 'offline' });
  }

  function resumeSession(): void {
    if (savedStaffUser) setSession(buildSession(savedStaffUser));
  }

  function eraseSavedData(): void {
    refreshMonitor.resetFailures();
    if (!savedStaffUser) return;
    savedStaffUser = null;
    storage.removeItem(STORAGE_KEY);
    getDeviceConfigStore(services).updateConfig({ unit_id: null });
    getQueryClient(services).clear();
    sqlite.deleteDatabase().catch(console.warn);
  }

  /** Takes effect at once, with or without a network. */
  async function endSession(reason?: SignOutReason): Promise<void> {
    signedOutUid = savedStaffUser?.id;
    endReason = reason;
    unsubscribeStaffUser?.();
    setSession({ status: 'signed_out', reason });
    eraseSavedData();
    await auth.signOut().catch(console.warn);
  }

  function handleGracePeriodEnd(reason: ErrorReason): void {
    if (reason === 'session_expired' || reason === 'account_disabled') void endSession('expired');
    else suspendSession();
  }

  function hasGracePeriod(): boolean {
    return savedStaffUser !== null && isDisplaySession(savedStaffUser, formFactor);
  }

  /** Call this when a request fails. On a display it refreshes the token, and a failure starts the grace period. */
  function verifySession(): void {
    if (hasGracePeriod()) refreshMonitor.refreshToken();
  }

  function handleStaffUser(account: Account, staffUser: StaffUser | null): void {
    if (!staffUser) {
      const wasRemoved = savedStaffUser !== null || account.email === null;
      return wasRemoved ? void endSession('removed') : setSession({ status: 'no_staff_user', account });
    }
    if (savedStaffUser?.org_id !== staffUser.org_id) eraseSavedData();
    if (pairingGrant?.user_id === staffUser.id) {
      getDeviceConfigStore(services).updateConfig({ unit_id: pairingGrant.unit_id });
      pairingGrant = null;
    }
    savedStaffUser = staffUser;
    resumeSession();
    writeStoredValue(storage, STORAGE_KEY, staffUser);
  }

  function handleAccount(account: Account | null): void {
    unsubscribeStaffUser?.();
    if (account && account.uid === signedOutUid) return;
    signedOutUid = undefined;
    // Auth drops an account whose refresh token is revoked. A display stays signed in for the grace period.
    if (!account && hasGracePeriod()) return verifySession();

    if (savedStaffUser && savedStaffUser.id !== account?.uid) {
      setSession({ status: 'signed_out' });
      eraseSavedData();
    }
    if (!account) return setSession({ status: 'signed_out', reason: endReason });
    endReason = undefined;
    unsubscribeStaffUser = watchStaffUser(database, account.uid, (staffUser) => handleStaffUser(account, staffUser));
  }

  /** Resolves once the session has started, and rejects with reason `network` if the StaffUser does not arrive. */
  async function startSession(authenticate: () => Promise<void>): Promise<void> {
    signedOutUid = undefined;
    await authenticate();
    // Auth reports no change when a suspended session signs in again with the same account.
    verifySession();
    await runWithTimeout(SESSION_CHECK_TIMEOUT_MS, waitUntilStarted);
  }

  function waitUntilStarted(signal: AbortSignal): Promise<void> {
    return new Promise((resolve) => {
      const unsubscribe = store.subscribe(checkStatus);
      function checkStatus({ status }: Session): void {
        if (status === 'signed_out') return;
        unsubscribe();
        resolve();
      }
      signal.addEventListener('abort', unsubscribe);
      checkStatus(store.getState());
    });
  }

  auth.watchAccount(handleAccount);

  return {
    ...store,
    verifySession,
    signOut: () => endSession(),
    signIn: (email: string, password: string) => startSession(() => auth.signInWithPassword(email, password)),
    signUp: (email: string, password: string) => startSession(() => auth.createAccount(email, password)),
    /** Signs in as the display that `grant` names, and saves its unit when the session starts. */
    signInAsDisplay(grant: PairingGrant): Promise<void> {
      pairingGrant = grant;
      return startSession(() => auth.signInWithToken(grant.custom_token));
    },
  };
});
