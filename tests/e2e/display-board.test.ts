import { openLiveDisplay, skipOverlay } from '../support/display-page';
import { expect, test, VIEWPORTS } from '../support/e2e-fixtures';
import { addTicket } from '../support/queue-actions';
import { seedCalls, seedWaitingTickets } from '../support/seed-display';
import { updateStoredDocument } from '../support/test-organisation';

/** Runs in the page. Returns the overlay's text boxes that leave the window or overlap the next one. */
function listMisplacedTexts() {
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
  await updateStoredDocument('unitSettings', organisation.unit.id, { overlay_seconds: 30 });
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
      await expect.poll(() => page.evaluate(listMisplacedTexts)).toEqual([]);
    }
    await skipOverlay(page, index + 1);
  }
});
