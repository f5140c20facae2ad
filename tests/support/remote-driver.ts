import { expect } from '@playwright/test';

const ARROW_KEYS = { up: 'ArrowUp', down: 'ArrowDown', left: 'ArrowLeft', right: 'ArrowRight' };
const MAX_MOVE_COUNT = 60;

/** Runs in the page. Returns the label and the bounds of each control that the D-pad may focus. */
function readControls() {
  return [...document.querySelectorAll('[tabindex="0"]')]
    .filter((element) => element.checkVisibility())
    .map((element) => {
      const { left, right, top, bottom } = element.getBoundingClientRect();
      const label = element.getAttribute('aria-label') ?? element.textContent;
      return { label, left, right, top, bottom, isFocused: element === document.activeElement };
    });
}

function matchesLabel(control, label) {
  return label instanceof RegExp ? label.test(control.label) : control.label === label;
}

/** Returns the directions from `source` to `target`, the vertical one first, followed by the others. */
function rankDirections(source, target) {
  const towardsTarget = [
    target.top >= source.bottom && 'down',
    target.bottom <= source.top && 'up',
    target.left >= source.right && 'right',
    target.right <= source.left && 'left',
  ].filter(Boolean);
  return [...new Set([...towardsTarget, ...Object.keys(ARROW_KEYS)])];
}

/** Operates a TV preview with remote keys only. A label is an exact string or a RegExp. */
export function createRemoteDriver(page) {
  const listControls = () => page.evaluate(readControls);
  const pressArrow = (direction) => page.keyboard.press(ARROW_KEYS[direction]);
  const pressOk = () => page.keyboard.press('Enter');

  /** Returns the focused control's label, or null if focus is lost. */
  async function getFocusedLabel() {
    return (await listControls()).find((control) => control.isFocused)?.label ?? null;
  }

  async function waitForControl(isMatch, description) {
    await expect.poll(async () => (await listControls()).some(isMatch), { message: description }).toBe(true);
  }

  async function focusControl(label) {
    await waitForControl((control) => matchesLabel(control, label), `a control labelled ${label}`);
    await waitForControl((control) => control.isFocused, 'a focused control');
    const visitCounts = new Map();
    for (let moveCount = 0; moveCount < MAX_MOVE_COUNT; moveCount += 1) {
      const controls = await listControls();
      const focused = controls.find((control) => control.isFocused);
      if (!focused) throw new Error(`Focus was lost on the way to ${label}`);
      if (matchesLabel(focused, label)) return;
      const target = controls.find((control) => matchesLabel(control, label));
      // A control that is visited again tries its next direction.
      const visitCount = visitCounts.get(focused.label) ?? 0;
      visitCounts.set(focused.label, visitCount + 1);
      await pressArrow(rankDirections(focused, target)[visitCount % 4]);
    }
    throw new Error(`${label} was not reached in ${MAX_MOVE_COUNT} moves`);
  }

  /** Focuses each control in turn and returns the labels in document order. Throws if one cannot be reached. */
  async function listReachableControls() {
    await waitForControl((control) => control.isFocused, 'a focused control');
    const labels = (await listControls()).map((control) => control.label);
    for (const label of labels) await focusControl(label);
    return labels;
  }

  return {
    pressArrow,
    pressOk,
    pressBack: () => page.keyboard.press('Escape'),
    pressMenu: () => page.keyboard.press('m'),
    async holdOk() {
      await page.keyboard.down('Enter');
      await page.keyboard.down('Enter');
      await page.keyboard.up('Enter');
    },
    getFocusedLabel,
    expectFocus: (label) =>
      waitForControl((control) => control.isFocused && matchesLabel(control, label), `focus on ${label}`),
    focusControl,
    async selectControl(label) {
      await focusControl(label);
      await pressOk();
    },
    listReachableControls,
  };
}
