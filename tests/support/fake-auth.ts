import { AppError } from '@/domain/app-error';

/** An AuthService whose account the test sets with `setAccount`. */
export function createFakeAuth(initialAccount) {
  const listeners = new Set();
  let account = initialAccount;

  function setAccount(value) {
    account = value;
    for (const listener of listeners) listener(account);
  }

  async function requireAccount() {
    if (!account) throw new AppError('session_expired', 'The fake auth service has no account');
    return account;
  }

  return {
    watchAccount(listener) {
      listeners.add(listener);
      void Promise.resolve().then(() => listener(account));
      return () => listeners.delete(listener);
    },
    signInWithPassword: jest.fn(async () => {}),
    signInWithToken: jest.fn(async () => {}),
    createAccount: jest.fn(async (email) => setAccount({ uid: 'new-user', email, isEmailVerified: false })),
    signOut: jest.fn(async () => setAccount(null)),
    getIdToken: jest.fn(async () => (account ? 'id-token' : null)),
    refreshIdToken: jest.fn(async () => void (await requireAccount())),
    reloadAccount: jest.fn(requireAccount),
    sendVerificationEmail: jest.fn(async () => {}),
    sendPasswordResetEmail: jest.fn(async () => {}),
    setAccount,
  };
}
