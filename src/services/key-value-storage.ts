import type { z } from 'zod';

/** Small values that outlive the SQLite cache. Synchronous, so the first render can route from them. */
export interface KeyValueStorage {
  getItem(key: string): string | null;
  setItem(key: string, value: string): void;
  removeItem(key: string): void;
}

/** Returns the JSON value at `key`, or null if it is missing, unreadable or does not match `schema`. */
export function readStoredValue<Value>(storage: KeyValueStorage, key: string, schema: z.ZodType<Value>): Value | null {
  try {
    return schema.parse(JSON.parse(storage.getItem(key) ?? 'null'));
  } catch {
    return null;
  }
}

export function writeStoredValue(storage: KeyValueStorage, key: string, value: unknown): void {
  storage.setItem(key, JSON.stringify(value));
}
