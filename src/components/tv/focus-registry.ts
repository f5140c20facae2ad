import type { Unsubscribe } from '@/services/unsubscribe';

/** The focusable controls of one FocusScope. It keeps focus on one of them: Android TV sends no key event otherwise. */
export class FocusRegistry {
  private readonly focusRequesters = new Map<string, () => void>();
  private preferredId: string | null = null;
  private lastFocusedId: string | null = null;
  private hasFocus = false;
  private isRestoreScheduled = false;

  /** Adds a control for as long as it can take focus. */
  addControl(controlId: string, requestFocus: () => void): Unsubscribe {
    this.focusRequesters.set(controlId, requestFocus);
    this.scheduleRestore();
    return () => {
      this.focusRequesters.delete(controlId);
      if (controlId === this.lastFocusedId) this.hasFocus = false;
      this.scheduleRestore();
    };
  }

  /** Moves focus to `controlId`, and makes it the fallback for a focused control that unmounts. */
  preferControl(controlId: string): void {
    this.preferredId = controlId;
    this.lastFocusedId = controlId;
    this.hasFocus = false;
    this.scheduleRestore();
  }

  recordFocus(controlId: string): void {
    this.lastFocusedId = controlId;
    this.hasFocus = true;
  }

  /** Defers to a microtask, so that every control of the same commit has been added or removed. */
  private scheduleRestore(): void {
    if (this.isRestoreScheduled) return;
    this.isRestoreScheduled = true;
    void Promise.resolve().then(() => {
      this.isRestoreScheduled = false;
      if (!this.hasFocus) this.restoreFocus();
    });
  }

  private restoreFocus(): void {
    const candidateIds = [this.lastFocusedId, this.preferredId, ...this.focusRequesters.keys()];
    const targetId = candidateIds.find((controlId) => controlId !== null && this.focusRequesters.has(controlId));
    if (targetId) this.focusRequesters.get(targetId)?.();
  }
}
