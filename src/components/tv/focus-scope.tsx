import { createContext, use, useState, type ReactNode } from 'react';

import { FocusRegistry } from './focus-registry';

const FocusScopeContext = createContext({ isActive: true, registry: new FocusRegistry() });

export function useFocusScope() {
  return use(FocusScopeContext);
}

/**
 * While inactive, such as behind a dialog, its controls cannot be focused and its key handlers are off.
 * When it is active again, focus returns to the control that had it.
 */
export function FocusScope({ isActive = true, children }: { isActive?: boolean; children: ReactNode }) {
  const parent = useFocusScope();
  const [registry] = useState(() => new FocusRegistry());
  return <FocusScopeContext value={{ isActive: isActive && parent.isActive, registry }}>{children}</FocusScopeContext>;
}
