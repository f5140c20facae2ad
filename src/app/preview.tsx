import { Redirect, router, useLocalSearchParams } from 'expo-router';

import { StaffUserBoundary } from '@/features/auth/staff-user-boundary';
import { DisplayScreen } from '@/features/display/display-screen';

/** Firestore throws on a document id that contains a slash. */
const UNIT_ID_PATTERN = /^[\w-]+$/;

function closePreview(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/account');
}

export default function PreviewRoute() {
  const { unit: unitId } = useLocalSearchParams();
  if (typeof unitId !== 'string' || !UNIT_ID_PATTERN.test(unitId)) return <Redirect href="/account" />;
  return (
    <StaffUserBoundary>
      <DisplayScreen unitId={unitId} onClosePreview={closePreview} />
    </StaffUserBoundary>
  );
}
