import { useSession } from '@/features/auth/use-session';
import { useDeviceConfig } from '@/features/display-settings/device-config-store';
import { useServices } from '@/services/services-context';

/** Returns which groups of routes this session and device may open. */
export function useRouteAccess() {
  const session = useSession();
  const isTv = useServices().formFactor === 'tv';
  const hasSavedUnit = useDeviceConfig((config) => config.unit_id !== null);
  const role = session.status === 'signed_in' ? session.staffUser.role : null;
  // A TV has only the display's screens, whichever role signs in.
  const isDisplay = role !== null && (isTv || role === 'display');
  return {
    isTv,
    isChecking: session.status === 'checking',
    isSignedOut: session.status === 'signed_out',
    lacksStaffUser: session.status === 'no_staff_user',
    isDisplay,
    hasSavedUnit,
    isStaff: role !== null && !isDisplay,
    isAdmin: role === 'admin' && !isDisplay,
  };
}
