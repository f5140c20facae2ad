import type { DisplayHeartbeat, StaffUser } from '@/domain/documents';
import { isPairedDisplay } from '@/domain/paired-display';

import { sortByLabel } from '../shared/sort-by-label';

export interface Display {
  /** The `display_id` that `removeDisplay` takes. */
  id: string;
  /** A paired display's name, or the email of the account that is signed in. */
  name: string;
  isPaired: boolean;
  /** The latest one. Undefined until a paired display first opens a unit. */
  heartbeat: DisplayHeartbeat | undefined;
}

/** Returns one entry for each paired display, and one for each device that is signed in with a password. */
export function listDisplays(staffUsers: StaffUser[], heartbeats: DisplayHeartbeat[]): Display[] {
  const newestFirst = [...heartbeats].sort((first, second) => second.last_seen_at - first.last_seen_at);
  const displays = staffUsers.flatMap((staffUser): Display[] => {
    const ownHeartbeats = newestFirst.filter((heartbeat) => heartbeat.user_id === staffUser.id);
    return isPairedDisplay(staffUser)
      ? [{ id: staffUser.id, name: staffUser.name, isPaired: true, heartbeat: ownHeartbeats[0] }]
      : ownHeartbeats.map((heartbeat) => ({ id: heartbeat.id, name: staffUser.email, isPaired: false, heartbeat }));
  });
  // The id breaks ties, so that rows do not swap at each heartbeat.
  return sortByLabel(displays, ({ name, id }) => `${name} ${id}`);
}
