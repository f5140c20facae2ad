import type { AppError } from '@/domain/app-error';
import type { Observer } from '@/services/firebase/database-service';
import type { Unsubscribe } from '@/services/unsubscribe';

export type ListenerGroup = ReturnType<typeof createListenerGroup>;

/** Named Firestore listeners that start, fail and restart together. */
export function createListenerGroup(handlers: { onSnapshot(): void; onError(error: AppError): void }) {
  const subscriptionsByName = new Map<string, Unsubscribe>();
  const namesWithoutSnapshot = new Set<string>();

  /** Starts a listener, and replaces the one that has the same `name`. */
  function setListener<Value>(
    name: string,
    watchValue: (observer: Observer<Value>) => Unsubscribe,
    onNext: (value: Value) => void,
  ): void {
    subscriptionsByName.get(name)?.();
    namesWithoutSnapshot.add(name);
    const unsubscribe = watchValue({
      onNext(value) {
        namesWithoutSnapshot.delete(name);
        onNext(value);
        handlers.onSnapshot();
      },
      onError(error) {
        namesWithoutSnapshot.add(name);
        handlers.onError(error);
      },
    });
    subscriptionsByName.set(name, unsubscribe);
  }

  function removeListeners(): void {
    subscriptionsByName.forEach((unsubscribe) => unsubscribe());
    subscriptionsByName.clear();
    namesWithoutSnapshot.clear();
  }

  return { setListener, removeListeners, hasEverySnapshot: () => namesWithoutSnapshot.size === 0 };
}
