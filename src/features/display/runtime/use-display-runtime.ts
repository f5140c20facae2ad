import { useEffect, useMemo } from 'react';

import { useServices } from '@/services/services-context';

import { createDisplayRuntime, type DisplayRuntime, type DisplayRuntimeOptions } from './display-runtime';

/** Runs the display of a unit while the calling component is mounted. */
export function useDisplayRuntime({
  orgId,
  unitId,
  isPreview,
}: DisplayRuntimeOptions): Omit<DisplayRuntime, 'startRuntime'> {
  const services = useServices();
  // Explicit, because a new identity would reconnect and interrupt the call on screen.
  const runtime = useMemo(
    () => createDisplayRuntime(services, { orgId, unitId, isPreview }),
    [services, orgId, unitId, isPreview],
  );
  useEffect(() => runtime.startRuntime(), [runtime]);
  return runtime;
}
