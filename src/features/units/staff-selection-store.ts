import { createStore } from 'zustand';

import { documentSchemas, type StaffPreferences } from '@/domain/documents';
import { readStoredValue, writeStoredValue } from '@/services/key-value-storage';
import { memoizeByServices } from '@/services/services-context';

const STORAGE_KEY = 'staff-selection';

/**
 * The unit and service point of this device. `staffPreferences` supplies only the first value: two rooms may share
 * an account, and a choice in one must not redirect the calls of the other.
 */
export const getStaffSelectionStore = memoizeByServices(({ storage }) => {
  const store = createStore<{ selection: StaffPreferences | null }>(() => ({
    selection: readStoredValue(storage, STORAGE_KEY, documentSchemas.staffPreferences),
  }));
  store.subscribe(({ selection }) => writeStoredValue(storage, STORAGE_KEY, selection));
  return store;
});
