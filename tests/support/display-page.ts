import { expect } from '@playwright/test';

import { createRemoteDriver } from './remote-driver';

/** Opens a TV on the organisation's unit with a controllable clock, and waits until it would announce a call. */
export async function openLiveDisplay(openTv, organisation, options = {}) {
  const page = await openTv({
    user: organisation.display,
    unit: organisation.unit,
    preparePage: (newPage) => newPage.clock.install(),
    ...options,
  });
  await waitUntilLive(page);
  return { page, remote: createRemoteDriver(page) };
}

export async function waitUntilLive(page) {
  await expect(page.getByTestId('connection-live')).toBeVisible();
}

/** Ends the overlay on screen without waiting for its duration, once `utteranceCount` utterances have ended. */
export async function skipOverlay(page, utteranceCount, overlaySeconds = 30) {
  await page.waitForFunction(
    (count) => window.speechRecorder.utterances.filter((utterance) => utterance.endedAtMs !== null).length >= count,
    utteranceCount,
  );
  await page.clock.fastForward(overlaySeconds * 1000);
}
