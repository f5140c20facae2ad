/** An AuthService whose account the test sets with `setAccount`. */
export function createFakeAuth(initialAccount) {
  const listeners = new Set();
  let account = initialAccount;

  function setAccount(value) {
    account = value;
    for (const listener of listeners) listener(account);
  }

  return {
    watchAccount(listener) {
      listeners.add(listener);
      void Promise.resolve().then(() => listener(account));
      return () => listeners.delete(listener);
    },
    signInWithPassword: jest.fn(async () => {}),
    signInWithToken: jest.fn(async () => {}),
    signOut: jest.fn(async () => setAccount(null)),
    getIdToken: jest.fn(async () => (account ? 'id-token' : null)),
    setAccount,
  };
}
