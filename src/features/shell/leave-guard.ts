import { memoizeByServices } from '@/services/services-context';
import type { Unsubscribe } from '@/services/unsubscribe';

/** Calls `leave` if the user confirms. */
type LeaveHandler = (leave: () => void) => void;

/** Lets a screen with unsaved edits ask before a tab change, which removes no route and so emits no `beforeRemove`. */
export const getLeaveGuard = memoizeByServices(() => {
  let handler: LeaveHandler | null = null;
  return {
    setLeaveHandler(nextHandler: LeaveHandler): Unsubscribe {
      handler = nextHandler;
      return () => {
        if (handler === nextHandler) handler = null;
      };
    },
    requestLeave: (leave: () => void) => (handler ? handler(leave) : leave()),
  };
});
