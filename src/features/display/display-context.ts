import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { DisplayState, DisplayStore } from './runtime/display-store';

export const DisplayStoreContext = createContext<DisplayStore | null>(null);

/** Renders the calling component again only when the selected value changes. */
export function useDisplayState<Value>(selectValue: (state: DisplayState) => Value): Value {
  const store = use(DisplayStoreContext);
  if (!store) throw new Error('useDisplayState requires a DisplayStoreContext provider');
  return useStore(store, selectValue);
}

export function useUnitTimezone(): string {
  return useDisplayState((state) => state.unit?.timezone ?? 'UTC');
}
