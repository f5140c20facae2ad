import {
  createFunctionCaller,
  createTestEmail,
  emulatorAdmin,
  postAuthRequest,
  TEST_PASSWORD,
} from './test-organisation';

/** Creates a signed-in account that has no StaffUser. */
export async function createTestAccount({ emailVerified }) {
  const credentials = { email: createTestEmail(), password: TEST_PASSWORD };
  const { uid } = await emulatorAdmin.auth.createUser({ ...credentials, emailVerified });
  const { idToken } = await postAuthRequest('signInWithPassword', credentials);
  return { uid, ...credentials, callFunction: createFunctionCaller(idToken) };
}
