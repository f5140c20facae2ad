import { getDeviceConfigStore } from '@/features/display-settings/device-config-store';
import type { Services } from '@/services/services';

/** Saves `unitId` as this display's unit, and erases the previous unit's customer data. Null forgets the unit. */
export function selectDisplayUnit(services: Services, unitId: string | null): void {
  const configStore = getDeviceConfigStore(services);
  if (configStore.getState().unit_id === unitId) return;
  services.sqlite.deleteDatabase().catch(console.warn);
  configStore.updateConfig({ unit_id: unitId });
}
