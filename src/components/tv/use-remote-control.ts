import { useEffect, useEffectEvent } from 'react';

import type { RemoteKey } from '@/services/remote-control';
import { useServices } from '@/services/services-context';

import { useFocusScope } from './focus-scope';

/** Calls `onKey` for each remote key while the enclosing FocusScope is active. */
export function useRemoteKeys(onKey: (key: RemoteKey) => void, isEnabled = true): void {
  const { remoteControl } = useServices();
  const isListening = useFocusScope().isActive && isEnabled;
  const handleKey = useEffectEvent(onKey);
  useEffect(() => {
    if (isListening) return remoteControl.subscribeToKeys((key) => handleKey(key));
  }, [remoteControl, isListening]);
}

/** Handles Back while the enclosing FocusScope is active. */
export function useBackHandler(onBack: () => void, isEnabled = true): void {
  const { remoteControl } = useServices();
  const isListening = useFocusScope().isActive && isEnabled;
  const handleBack = useEffectEvent(onBack);
  useEffect(() => {
    if (isListening) return remoteControl.addBackHandler(() => handleBack());
  }, [remoteControl, isListening]);
}
