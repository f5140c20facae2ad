import { StaffUserBoundary } from '@/features/auth/staff-user-boundary';
import { UnitPickerScreen } from '@/features/units/unit-picker-screen';

export default function UnitsRoute() {
  return (
    <StaffUserBoundary>
      <UnitPickerScreen />
    </StaffUserBoundary>
  );
}
