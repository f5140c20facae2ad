import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '@/services/services-context';

const IDLE_TIMEOUT_MS = 60_000;

interface IdleTimeoutProps {
  isEnabled?: boolean;
  onIdle: () => void;
  children: ReactNode;
}

/** Fills its parent, and calls `onIdle` after 60 s without a remote key or a touch. */
export function IdleTimeout({ isEnabled = true, onIdle, children }: IdleTimeoutProps) {
  const { remoteControl } = useServices();
  const handleIdle = useEffectEvent(onIdle);
  const restartTimerRef = useRef<(() => void) | null>(null);

  useEffect(() => {
    if (!isEnabled) return;
    let timer: ReturnType<typeof setTimeout> | undefined;
    function restartTimer(): void {
      clearTimeout(timer);
      timer = setTimeout(() => handleIdle(), IDLE_TIMEOUT_MS);
    }
    restartTimer();
    restartTimerRef.current = restartTimer;
    const unsubscribe = remoteControl.subscribeToKeys(restartTimer);
    return () => {
      clearTimeout(timer);
      restartTimerRef.current = null;
      unsubscribe();
    };
  }, [isEnabled, remoteControl]);

  function observeTouch(): boolean {
    restartTimerRef.current?.();
    return false;
  }

  return (
    <View style={StyleSheet.absoluteFill} onStartShouldSetResponderCapture={observeTouch}>
      {children}
    </View>
  );
}
