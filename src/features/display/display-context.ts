import { createContext, use, useDeferredValue, useState } from 'react';
import { useStore } from 'zustand';

import type { DisplayState, DisplayStore } from './runtime/display-store';

export const DisplayStoreContext = createContext<DisplayStore | null>(null);

/** Renders the calling component again only when the selected value changes. */
export function useDisplayState<Value>(selectValue: (state: DisplayState) => Value): Value {
  const store = use(DisplayStoreContext);
  if (!store) throw new Error('useDisplayState requires a DisplayStoreContext provider');
  return useStore(store, selectValue);
}

export function useIsCalling(): boolean {
  return useDisplayState((state) => state.currentAnnouncement !== null);
}

/**
 * For the board's lists, which a call changes. The result stays the same while the overlay covers them, so the overlay
 * paints first and the cards move once they can be seen. It is deferred because a list's snapshot can precede the call's.
 */
export function useBoardState<Value>(selectValue: (state: DisplayState) => Value): Value {
  const latestValue = useDeferredValue(useDisplayState(selectValue));
  const isCalling = useIsCalling();
  const [visibleValue, setVisibleValue] = useState(latestValue);
  if (!isCalling && visibleValue !== latestValue) setVisibleValue(latestValue);
  return visibleValue;
}

export function useUnitTimezone(): string {
  return useDisplayState((state) => state.unit?.timezone ?? 'UTC');
}
