import { createContext, use, useDeferredValue } from 'react';
import { useStore } from 'zustand';

import type { DisplayState, DisplayStore } from './runtime/display-store';

export const DisplayStoreContext = createContext<DisplayStore | null>(null);

/** Renders the calling component again only when the selected value changes. */
export function useDisplayState<Value>(selectValue: (state: DisplayState) => Value): Value {
  const store = use(DisplayStoreContext);
  if (!store) throw new Error('useDisplayState requires a DisplayStoreContext provider');
  return useStore(store, selectValue);
}

/** For the board's lists. A call changes them together with the overlay, which must render and paint first. */
export function useDeferredDisplayState<Value>(selectValue: (state: DisplayState) => Value): Value {
  return useDeferredValue(useDisplayState(selectValue));
}

export function useUnitTimezone(): string {
  return useDisplayState((state) => state.unit?.timezone ?? 'UTC');
}
