import { getNextFocus } from '@bbc/tv-lrud-spatial';

import type { RemoteControlService, RemoteKey } from '@/services/remote-control';

const DIRECTION_KEYS: Record<string, RemoteKey> = {
  ArrowUp: 'up',
  ArrowDown: 'down',
  ArrowLeft: 'left',
  ArrowRight: 'right',
};

/** The keyboard as a TV remote: arrows move focus, Enter is OK (long when held), Escape is Back and M is Menu. */
export function createKeyboardRemote(): RemoteControlService {
  const keyListeners = new Set<(key: RemoteKey) => void>();
  const backHandlers = new Set<() => void>();
  let isLongSelect = false;

  function emitKey(key: RemoteKey): void {
    for (const listener of [...keyListeners]) listener(key);
  }

  function moveFocus(keyCode: number): void {
    const focusedElement = document.activeElement;
    if (!(focusedElement instanceof HTMLElement) || focusedElement === document.body) return;
    getNextFocus(focusedElement, keyCode)?.focus();
  }

  function handleKeyDown(event: KeyboardEvent): void {
    const direction = DIRECTION_KEYS[event.key];
    if (direction) {
      event.preventDefault();
      moveFocus(event.keyCode);
      emitKey(direction);
    } else if (event.key === 'Enter' && event.repeat) {
      // A browser clicks the focused button on each repeat; a remote does not.
      event.preventDefault();
      event.stopPropagation();
      if (!isLongSelect) emitKey('long_select');
      isLongSelect = true;
    } else if (event.key === 'Escape') {
      [...backHandlers].at(-1)?.();
    } else if (event.key.toLowerCase() === 'm') {
      emitKey('menu');
    }
  }

  function handleKeyUp(event: KeyboardEvent): void {
    if (event.key !== 'Enter') return;
    if (!isLongSelect) emitKey('select');
    isLongSelect = false;
  }

  window.addEventListener('keydown', handleKeyDown, { capture: true });
  window.addEventListener('keyup', handleKeyUp, { capture: true });

  return {
    subscribeToKeys(listener) {
      keyListeners.add(listener);
      return () => keyListeners.delete(listener);
    },
    addBackHandler(handler) {
      backHandlers.add(handler);
      return () => backHandlers.delete(handler);
    },
    requestFocus(view) {
      // Unlike a TV, a browser leaves focus on a view that stops being focusable, and would send no new focus event.
      view.blur();
      view.focus();
    },
  };
}
