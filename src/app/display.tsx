import { StaffUserBoundary } from '@/features/auth/staff-user-boundary';
import { useDeviceConfig } from '@/features/display-settings/device-config-store';
import { DisplayScreen } from '@/features/display/display-screen';

export default function DisplayRoute() {
  const unitId = useDeviceConfig((config) => config.unit_id);
  return <StaffUserBoundary>{unitId !== null && <DisplayScreen unitId={unitId} />}</StaffUserBoundary>;
}
