import type { StaffUser } from '@/domain/documents';
import type { DatabaseService } from '@/services/firebase/database-service';
import type { Unsubscribe } from '@/services/unsubscribe';

const RESTART_DELAY_MS = 10_000;

/** Reports the StaffUser of `uid`, or null once the server confirms that there is none. Restarts after an error. */
export function watchStaffUser(
  database: DatabaseService,
  uid: string,
  onNext: (staffUser: StaffUser | null) => void,
): Unsubscribe {
  let stopWatching: Unsubscribe;

  function startListener(): void {
    stopWatching = database.watchDocument('staffUsers', uid, {
      onNext,
      onError() {
        const timer = setTimeout(startListener, RESTART_DELAY_MS);
        stopWatching = () => clearTimeout(timer);
      },
    });
  }

  startListener();
  return () => stopWatching();
}
