import { isDisplaySession } from '@/features/auth/session-store';
import { useSession } from '@/features/auth/use-session';
import { useDeviceConfig } from '@/features/display-settings/device-config-store';
import { useServices } from '@/services/services-context';

/** Returns which groups of routes this session and device may open. */
export function useRouteAccess() {
  const session = useSession();
  const { formFactor } = useServices();
  const hasSavedUnit = useDeviceConfig((config) => config.unit_id !== null);
  const role = session.status === 'signed_in' ? session.staffUser.role : null;
  const isDisplay = session.status === 'signed_in' && isDisplaySession(session.staffUser, formFactor);
  return {
    isTv: formFactor === 'tv',
    isChecking: session.status === 'checking',
    isSignedOut: session.status === 'signed_out',
    lacksStaffUser: session.status === 'no_staff_user',
    isDisplay,
    hasSavedUnit,
    isStaff: role !== null && !isDisplay,
    isAdmin: role === 'admin' && !isDisplay,
  };
}
