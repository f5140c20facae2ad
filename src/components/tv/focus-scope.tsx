import { createContext, use, useState, type ReactNode } from 'react';

/** Remembers which control of a scope has focus, so that the scope can restore it. */
class FocusMemory {
  private controlId: string | null = null;

  rememberControl(controlId: string): void {
    this.controlId = controlId;
  }

  isRemembered(controlId: string): boolean {
    return this.controlId === controlId;
  }
}

const FocusScopeContext = createContext({ isActive: true, memory: new FocusMemory() });

export function useFocusScope() {
  return use(FocusScopeContext);
}

/**
 * While inactive, such as behind a dialog, its controls cannot be focused and its key handlers are off.
 * When it is active again, focus returns to the control that had it.
 */
export function FocusScope({ isActive = true, children }: { isActive?: boolean; children: ReactNode }) {
  const parent = useFocusScope();
  const [memory] = useState(() => new FocusMemory());
  return <FocusScopeContext value={{ isActive: isActive && parent.isActive, memory }}>{children}</FocusScopeContext>;
}
