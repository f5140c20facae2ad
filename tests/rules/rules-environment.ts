import fs from 'node:fs';

import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { doc, setDoc, setLogLevel } from 'firebase/firestore';

import { LOOPBACK_HOST } from '../../dev/emulators/addresses';
import { testPorts } from '../support/test-ports';

export const ORG_ID = 'org';
const CALLERS = ['signed_out', 'no_staff_user', 'other_org_admin', 'display', 'operator', 'admin'];

const STAFF_USERS = {
  other_org_admin: { org_id: 'other-org', role: 'admin' },
  display: { org_id: ORG_ID, role: 'display' },
  operator: { org_id: ORG_ID, role: 'operator' },
  admin: { org_id: ORG_ID, role: 'admin' },
};

/** Loads firestore.rules into its own emulator project, with `documentsByPath` and a StaffUser for each role. */
export function setUpRulesEnvironment(documentsByPath) {
  let environment;

  beforeAll(async () => {
    setLogLevel('silent');
    environment = await initializeTestEnvironment({
      projectId: 'demo-beckon-rules',
      firestore: { host: LOOPBACK_HOST, port: testPorts.firestore, rules: fs.readFileSync('firestore.rules', 'utf8') },
    });
    await environment.clearFirestore();
    const staffUsers = Object.entries(STAFF_USERS).map(([uid, fields]) => [`staffUsers/${uid}`, fields]);
    await environment.withSecurityRulesDisabled(async (context) => {
      const firestore = context.firestore();
      const documents = [...staffUsers, ...Object.entries(documentsByPath)];
      await Promise.all(documents.map(([path, fields]) => setDoc(doc(firestore, path), fields)));
    });
  });

  afterAll(() => environment.cleanup());

  const firestoresByCaller = new Map();

  /** A caller's uid is its name in CALLERS. */
  function getFirestore(caller) {
    if (!firestoresByCaller.has(caller)) {
      const context =
        caller === 'signed_out' ? environment.unauthenticatedContext() : environment.authenticatedContext(caller);
      firestoresByCaller.set(caller, context.firestore());
    }
    return firestoresByCaller.get(caller);
  }

  /** Runs `operation(firestore, caller)` as each caller and returns those whom the rules allow. */
  async function listAllowedCallers(operation) {
    const allowedCallers = [];
    for (const caller of CALLERS) {
      try {
        await operation(getFirestore(caller), caller);
        allowedCallers.push(caller);
      } catch (error) {
        if (error.code !== 'permission-denied') throw error;
      }
    }
    return allowedCallers;
  }

  return { getFirestore, listAllowedCallers };
}
