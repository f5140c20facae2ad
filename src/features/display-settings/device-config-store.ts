import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';

import { deviceConfigSchema, type DeviceConfig } from '@/domain/device-config';
import { readStoredValue, writeStoredValue } from '@/services/key-value-storage';
import { memoizeByServices, useServices } from '@/services/services-context';

const STORAGE_KEY = 'device-config';

export const getDeviceConfigStore = memoizeByServices(({ storage }) => {
  const store = createStore<DeviceConfig>(
    () => readStoredValue(storage, STORAGE_KEY, deviceConfigSchema) ?? deviceConfigSchema.parse({}),
  );

  function updateConfig(changes: Partial<DeviceConfig>): void {
    store.setState(changes);
    writeStoredValue(storage, STORAGE_KEY, store.getState());
  }

  return { ...store, updateConfig };
});

export function useDeviceConfig<Value>(selectValue: (config: DeviceConfig) => Value): Value {
  return useStore(getDeviceConfigStore(useServices()), selectValue);
}
