import { z } from 'zod';

import { HEARTBEAT_INTERVAL_MS } from '@/domain/display-heartbeat';
import type { UnitScope } from '@/domain/query';
import { getSessionStore } from '@/features/auth/session-store';
import { readStoredValue, writeStoredValue } from '@/services/key-value-storage';
import type { Services } from '@/services/services';

const STORAGE_KEY = 'display-device';
const storedDeviceSchema = z.object({ id: z.uuid(), org_id: z.string() });

/** A heartbeat document belongs to one organisation, so a display that moves to another takes a new id. */
function getDeviceId({ storage, device }: Services, orgId: string): string {
  const storedDevice = readStoredValue(storage, STORAGE_KEY, storedDeviceSchema);
  if (storedDevice?.org_id === orgId) return storedDevice.id;
  const id = device.createUuid();
  writeStoredValue(storage, STORAGE_KEY, { id, org_id: orgId });
  return id;
}

/**
 * Tells staff that this display is up: at each `sendHeartbeat`, then every minute until `stopHeartbeat`.
 * Signs out if an admin has removed the display.
 */
export function createHeartbeat(services: Services, { orgId, unitId }: UnitScope, hasAudio: () => boolean) {
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function sendHeartbeat(): Promise<void> {
    clearTimeout(timer);
    timer = setTimeout(sendHeartbeat, HEARTBEAT_INTERVAL_MS);
    try {
      const input = { device_id: getDeviceId(services, orgId), unit_id: unitId, has_audio: hasAudio() };
      const { is_removed: isRemoved } = await services.functions.callFunction('recordDisplayHeartbeat', input);
      if (isRemoved) await getSessionStore(services).signOut();
    } catch {
      // Calls do not depend on Cloud Functions, and staff see a missed heartbeat as "last seen".
    }
  }

  return { sendHeartbeat, stopHeartbeat: () => clearTimeout(timer) };
}
