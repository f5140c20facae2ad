import { expect } from '@playwright/test';

import { openLiveDisplay } from './display-page';
import { seedCalls } from './seed-display';
import { updateStoredDocument } from './test-organisation';
import { waitUntil } from './wait-until';

/** Shorter than every timeout of the display, so that one step cannot expire a request that is being answered. */
const CLOCK_STEP_MS = 1_000;

/**
 * Opens a live display behind `faultProxy`, whose clock starts `deviceClockOffsetMs` from the server's.
 * Returns its page and remote, and functions that advance the page's clock and the server's together.
 */
export async function openProxiedDisplay(
  { openTv, organisation, faultProxy },
  { deviceClockOffsetMs = 0, preparePage } = {},
) {
  const { page, remote } = await openLiveDisplay(openTv, organisation, {
    ...faultProxy.appOptions,
    async preparePage(newPage) {
      await faultProxy.appOptions.preparePage(newPage);
      await preparePage?.(newPage);
      await newPage.clock.install({ time: Date.now() + deviceClockOffsetMs });
    },
  });
  let advancedMs = 0;
  let callCount = 0;

  async function advanceTime(durationMs, stepMs = CLOCK_STEP_MS) {
    for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += stepMs) {
      await waitUntil(() => !faultProxy.hasOpenHealthCheck());
      advancedMs += stepMs;
      faultProxy.setServerClockOffset(advancedMs);
      await page.clock.fastForward(stepMs);
    }
  }

  /** Advances one step between polls of `isMet`, which leaves real time for the network. */
  async function advanceUntil(isMet) {
    async function checkOrAdvance() {
      if (await isMet()) return true;
      await advanceTime(CLOCK_STEP_MS);
      return false;
    }
    await expect.poll(checkOrAdvance, { intervals: [50], timeout: 90_000, message: `${isMet}` }).toBe(true);
  }

  /** Stores one call for each entry of `calls`, with codes C1, C2 and so on, at the advanced server time. */
  async function storeCalls(calls) {
    const createdAtMs = Date.now() + advancedMs;
    const events = await seedCalls(
      organisation,
      calls.map((fields) => {
        callCount += 1;
        return { sequence: callCount, ticket_code: `C${callCount}`, created_at: createdAtMs, ...fields };
      }),
    );
    await updateStoredDocument('queueStates', organisation.unit.id, { call_sequence: callCount, revision: callCount });
    return events.map((event) => event.ticket_code);
  }

  /** Stores the next call and returns its code. */
  const storeCall = async () => (await storeCalls([{}]))[0];

  const hasStatus = (status) => page.getByTestId(`connection-${status}`).isVisible();
  return { page, remote, advanceTime, advanceUntil, storeCall, storeCalls, hasStatus };
}

/** Returns the ticket code in the default English phrase `text`. */
export function parseSpokenCode(text) {
  return text.split(',')[0].replaceAll('-', '');
}
