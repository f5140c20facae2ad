import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';

import { DiscardSheet } from '@/components/discard-sheet';
import { getLeaveGuard } from '@/features/shell/leave-guard';
import { useServices } from '@/services/services-context';

/** While `hasEdits`, asks before Back, a swipe, a tab change or leaving the page in a browser. */
export function UnsavedEditsGuard({ hasEdits, onDiscard }: { hasEdits: boolean; onDiscard: () => void }) {
  const services = useServices();
  const navigation = useNavigation();
  const [pendingExit, setPendingExit] = useState<{ leave: () => void } | null>(null);

  usePreventRemove(hasEdits, ({ data }) => setPendingExit({ leave: () => navigation.dispatch(data.action) }));

  useEffect(() => {
    if (hasEdits) return getLeaveGuard(services).setLeaveHandler((leave) => setPendingExit({ leave }));
  }, [hasEdits, services]);

  useEffect(() => {
    if (hasEdits) return services.device.guardPageExit((leave) => setPendingExit({ leave }));
  }, [hasEdits, services]);

  if (!pendingExit) return null;
  return (
    <DiscardSheet
      onClose={() => setPendingExit(null)}
      onDiscard={() => {
        setPendingExit(null);
        onDiscard();
        pendingExit.leave();
      }}
    />
  );
}
