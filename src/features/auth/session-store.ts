import { createStore } from 'zustand/vanilla';

import { documentSchemas, type StaffUser } from '@/domain/documents';
import { getDeviceConfigStore } from '@/features/display-settings/device-config-store';
import type { Account } from '@/services/firebase/auth-service';
import { readStoredValue, writeStoredValue } from '@/services/key-value-storage';
import { getQueryClient } from '@/services/query-client';
import { memoizeByServices } from '@/services/services-context';
import type { Unsubscribe } from '@/services/unsubscribe';

export type Session =
  | { status: 'checking' }
  | { status: 'signed_out' }
  | { status: 'no_staff_user'; account: Account }
  | { status: 'signed_in'; staffUser: StaffUser };

const STORAGE_KEY = 'session';

/** Starts from the saved StaffUser, so that routing waits for no request, then follows Auth and the server. */
export const getSessionStore = memoizeByServices((services) => {
  const { auth, database, storage, sqlite } = services;
  const savedStaffUser = readStoredValue(storage, STORAGE_KEY, documentSchemas.staffUsers);
  const store = createStore<Session>(() =>
    savedStaffUser ? { status: 'signed_in', staffUser: savedStaffUser } : { status: 'checking' },
  );

  function setSession(session: Session): void {
    const wasSignedIn = store.getState().status === 'signed_in';
    store.setState(session, true);
    writeStoredValue(storage, STORAGE_KEY, session.status === 'signed_in' ? session.staffUser : null);
    if (wasSignedIn && session.status !== 'signed_in') {
      getDeviceConfigStore(services).updateConfig({ unit_id: null });
      getQueryClient(services).clear();
      sqlite.deleteDatabase().catch(console.warn);
    }
  }

  let unsubscribeStaffUser: Unsubscribe | undefined;
  auth.watchAccount((account) => {
    unsubscribeStaffUser?.();
    if (!account) return setSession({ status: 'signed_out' });
    unsubscribeStaffUser = database.watchDocument('staffUsers', account.uid, {
      onNext: (staffUser) =>
        setSession(staffUser ? { status: 'signed_in', staffUser } : { status: 'no_staff_user', account }),
      onError: console.warn,
    });
  });

  return { ...store, signOut: auth.signOut };
});
