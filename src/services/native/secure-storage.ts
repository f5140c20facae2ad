import * as SecureStore from 'expo-secure-store';

import type { KeyValueStorage } from '../key-value-storage';

// A display starts unattended after a power cut, so values must be readable while the device is locked.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

// SecureStore deletes only asynchronously, so a deletion could finish after a later write. A removal overwrites instead.
const REMOVED_VALUE = 'null';

/** SecureStore accepts only `[\w.-]` in a key, and Firebase Auth's keys contain `:`, `[` and `]`. */
function encodeKey(key: string): string {
  return key.replace(/[^A-Za-z0-9.-]/g, (character) => `_${character.charCodeAt(0).toString(16)}_`);
}

export const secureStorage: KeyValueStorage = {
  getItem(key) {
    const value = SecureStore.getItem(encodeKey(key), OPTIONS);
    return value === REMOVED_VALUE ? null : value;
  },
  setItem: (key, value) => SecureStore.setItem(encodeKey(key), value, OPTIONS),
  removeItem: (key) => SecureStore.setItem(encodeKey(key), REMOVED_VALUE, OPTIONS),
};
