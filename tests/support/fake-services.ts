import { randomUUID } from 'node:crypto';

import { AppError } from '@/domain/app-error';
import { contracts } from '@/domain/callables';
import { writeStoredValue } from '@/services/key-value-storage';
import { absentRemoteControl } from '@/services/remote-control';

import { createFakeAuth } from './fake-auth';
import { createFakeDatabase } from './fake-database';
import { createFakeSpeechServices } from './fake-speech';
import { createFakeSqlite } from './fake-sqlite';

export const ORG_ID = 'org-1';
export const UNIT_ID = 'unit-1';
export const USER_ID = 'user-1';
export const UNIT_KEYS = { org_id: ORG_ID, unit_id: UNIT_ID };

function createFakeStorage() {
  const values = new Map();
  return {
    getItem: (key) => values.get(key) ?? null,
    setItem: (key, value) => void values.set(key, value),
    removeItem: (key) => void values.delete(key),
  };
}

/** Answers with `handlers[name]` after validating the input like the server. A missing handler is a network error. */
function createFakeFunctions(handlers) {
  const callFunction = jest.fn(async (name, input) => {
    if (!handlers[name]) throw new AppError('network', `No fake handler for ${name}`);
    return handlers[name](contracts[name].input.parse(input));
  });
  return { handlers, callFunction };
}

function createFakeDevice() {
  const resumeListeners = new Set();
  return {
    createUuid: randomUUID,
    getLanguageTags: () => ['en-GB'],
    getTimezone: () => 'Europe/Lisbon',
    guardPageExit: jest.fn(() => jest.fn()),
    playHaptic: jest.fn(),
    keepScreenAwake: jest.fn(() => jest.fn()),
    subscribeToResume(listener) {
      resumeListeners.add(listener);
      return () => resumeListeners.delete(listener);
    },
    emitResume: () => [...resumeListeners].forEach((listener) => listener()),
  };
}

function seedUnit(database) {
  const unit = { id: UNIT_ID, org_id: ORG_ID, name: 'Riverside Clinic', city: 'Lisbon', timezone: 'Europe/Lisbon' };
  database.saveDocument('units', unit);
  database.saveDocument('unitSettings', { id: UNIT_ID, ...UNIT_KEYS });
  database.saveDocument('queueStates', { id: UNIT_ID, ...UNIT_KEYS });
  for (const number of [1, 2]) {
    const room = { id: `room-${number}`, label: `Room 0${number}`, kind: 'room', active: true };
    database.saveDocument('servicePoints', { ...room, ...UNIT_KEYS });
  }
}

/**
 * Returns in-memory Services for an organisation with one unit and two rooms (`room-1`, `room-2`).
 * A null `role` starts signed out. Spread the result into a new object to simulate an app restart.
 */
export function createFakeServices({
  role = 'operator',
  formFactor = 'touch',
  hasUnit = true,
  deviceConfig = {},
  handlers = {},
} = {}) {
  const storage = createFakeStorage();
  const database = createFakeDatabase();
  const email = 'alex@example.com';

  database.saveDocument('organisations', {
    id: ORG_ID,
    org_id: ORG_ID,
    name: 'Riverside Health',
    owner_id: USER_ID,
    created_at: 0,
  });
  if (hasUnit) seedUnit(database);
  if (role) {
    const staffUser = database.saveDocument('staffUsers', { id: USER_ID, org_id: ORG_ID, email, role, name: 'Alex' });
    writeStoredValue(storage, 'session', staffUser);
  }
  writeStoredValue(storage, 'device-config', deviceConfig);

  return {
    formFactor,
    storage,
    database,
    auth: createFakeAuth(role ? { uid: USER_ID, email, isEmailVerified: true } : null),
    functions: createFakeFunctions(handlers),
    sqlite: createFakeSqlite(),
    remoteControl: absentRemoteControl,
    device: createFakeDevice(),
    fileExport: { exportFile: jest.fn(async () => {}) },
    ...createFakeSpeechServices(),
  };
}
