import { test } from '../support/display-fixtures';
import { openLiveDisplay, skipOverlay } from '../support/display-page';
import { expect, VIEWPORTS } from '../support/e2e-fixtures';
import { addTicket } from '../support/queue-actions';
import { seedCalls, seedWaitingTickets } from '../support/seed-display';

const LONG_ROOM = 'Salle de radiologie numéro 12B';
const LONG_CALL = {
  ticket_code: 'WWWWWWWW',
  customer_name: 'Maximiliana-Alexandrina Montgomery',
  service_point_label: LONG_ROOM,
};

/** Runs in the page. Returns the overlay's text boxes that leave the window or overlap the next one. */
function listOverflowingTexts() {
  const overlay = document.querySelector('[data-testid="call-overlay"]');
  const texts = [
    [...overlay.querySelectorAll('[dir]')].find((element) => element.textContent.includes('NOW CALLING')),
    overlay.querySelector('[data-testid="overlay-title"]'),
    overlay.querySelector('[data-testid="overlay-room"]'),
  ];
  return texts
    .filter((text, index) => {
      const { left, right, bottom } = text.getBoundingClientRect();
      const maxBottom = texts[index + 1]?.getBoundingClientRect().top ?? innerHeight * 0.9;
      return left < 0 || right > innerWidth || bottom > maxBottom || text.scrollWidth > text.clientWidth + 1;
    })
    .map((text) => text.textContent);
}

/** Runs in the page. Returns how many pixels of `text` an ellipsis or a line limit hides. */
function measureTruncation(text) {
  const { overflow } = getComputedStyle(text);
  return overflow === 'visible' ? 0 : text.scrollWidth - text.clientWidth + text.scrollHeight - text.clientHeight;
}

/** Runs in the page. Returns one entry for each line of `text`. */
function measureLines(text) {
  const card = text.closest('[data-testid]').getBoundingClientRect();
  const range = document.createRange();
  range.selectNodeContents(text);
  return [...range.getClientRects()].map(({ left, right }) => ({
    isInsideCard: left >= card.left - 1 && right <= card.right + 1,
  }));
}

async function expectWholeRoom(page, container) {
  const room = container.getByText(LONG_ROOM);
  for (const viewport of [VIEWPORTS.androidTv, VIEWPORTS.phone]) {
    await page.setViewportSize(viewport);
    await expect(room).toBeInViewport({ ratio: 1 });
    await expect.poll(() => room.evaluate(measureTruncation)).toBe(0);
  }
}

test('an earlier call shows the longest room whole', async ({ organisation, openTv }) => {
  await seedCalls(organisation, [{ sequence: 1, ...LONG_CALL }, { sequence: 2 }]);

  const { page } = await openLiveDisplay(openTv, organisation);

  await expectWholeRoom(page, page.getByTestId('recent-call').last());
});

test('a pending call shows the longest room whole', async ({ organisation, openTv }) => {
  const { page } = await openLiveDisplay(openTv, organisation);

  await seedCalls(organisation, [{ sequence: 1 }, { sequence: 2, ...LONG_CALL }, { sequence: 3 }]);

  await expectWholeRoom(page, page.getByTestId('pending-calls'));
});

test('Large text keeps the widest code on one line inside its card', async ({ organisation, openTv }) => {
  await seedWaitingTickets(organisation, [{ code: LONG_CALL.ticket_code }]);
  await seedCalls(
    organisation,
    [1, 2].map((sequence) => ({ sequence, ...LONG_CALL })),
  );
  const { page, remote } = await openLiveDisplay(openTv, organisation);

  await remote.pressMenu();
  await remote.selectControl('Large text');
  await remote.pressBack();

  const codes = page.getByText(LONG_CALL.ticket_code);
  await expect(codes).toHaveCount(3);
  for (const code of await codes.all()) {
    // 116 px on the canvas, at Android TV's scale of 0.5.
    await expect(code).toHaveCSS('font-size', '58px');
    expect(await code.evaluate(measureLines)).toEqual([{ isInsideCard: true }]);
  }
});

test('30 waiting tickets show as 12 and "+18 more"', async ({ organisation, openTv }) => {
  await seedWaitingTickets(
    organisation,
    Array.from({ length: 30 }, () => ({})),
  );

  const { page } = await openLiveDisplay(openTv, organisation);

  await expect(page.getByTestId('waiting-ticket')).toHaveCount(12);
  await expect(page.getByText('+18 more')).toBeVisible();
});

test('a priority ticket goes between waits of 40 and 10 minutes', async ({ organisation, openTv }) => {
  await seedWaitingTickets(organisation, [
    { code: 'OLD', waitedMinutes: 40 },
    { code: 'NEW', waitedMinutes: 10 },
  ]);
  const { page } = await openLiveDisplay(openTv, organisation);

  await addTicket(organisation, { code: 'P1', is_priority: true });

  await expect(page.getByTestId('waiting-ticket')).toHaveText([/^1OLD/, /^2P1/, /^3NEW/]);
});

test('the overlay fits the longest name and room in any script', async ({ organisation, openTv }) => {
  const { page, remote } = await openLiveDisplay(openTv, organisation);
  await remote.pressMenu();
  await remote.focusControl('Name privacy');
  await remote.pressArrow('left');
  await remote.pressBack();

  for (const [index, sample] of ['W', 'MAXIMILIANO WOLFGANG ', 'ЖЩШЮ ', 'عبد الشمس ', '欧阳'].entries()) {
    const name = sample.repeat(100).slice(0, 100).trim();
    await seedCalls(organisation, [
      { sequence: index + 1, customer_name: name, service_point_label: name.slice(0, 30) },
    ]);
    await expect(page.getByTestId('overlay-title')).toHaveText(name);
    for (const viewport of [VIEWPORTS.phone, VIEWPORTS.androidTv]) {
      await page.setViewportSize(viewport);
      await expect.poll(() => page.evaluate(listOverflowingTexts)).toEqual([]);
    }
    await skipOverlay(page, index + 1);
  }
});
