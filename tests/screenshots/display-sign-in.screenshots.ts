import { readDeviceCode, typeWithRemote } from '../support/auth-flows';
import { waitUntilLive } from '../support/display-page';
import { expect, test, VIEWPORTS } from '../support/e2e-fixtures';
import { createRemoteDriver } from '../support/remote-driver';
import { createTestAccount } from '../support/test-account';
import { DISPLAY_LOCALES } from './display-locales';
import { saveScreenshot } from './save-screenshot';

const START_URL = '**/deviceCodeStart';
const STATUS_URL = '**/deviceCodeStatus';
const TOKEN_SIGN_IN_URL = '**/accounts:signInWithCustomToken*';

for (const { language, t } of DISPLAY_LOCALES) {
  const tvOptions = { locale: language, viewport: VIEWPORTS.tv };

  async function saveWhenVisible(page, messageKey, name) {
    await expect(page.getByText(t(messageKey))).toBeVisible();
    await saveScreenshot(page, `${name}-${language}`);
  }

  test(`TV Sign-in with a wrong password in ${language}`, async ({ openTv }) => {
    const page = await openTv(tvOptions);
    const remote = createRemoteDriver(page);
    await remote.selectControl(t('auth.email'));
    await typeWithRemote(page, 'g@g.gg');
    await remote.selectControl(t('auth.keyboard.next'));
    await typeWithRemote(page, 'gg');
    await remote.selectControl(t('auth.keyboard.symbols'));
    await saveScreenshot(page, `tv-sign-in-password-${language}`);

    await remote.selectControl(t('auth.keyboard.go'));
    await saveWhenVisible(page, 'errors.wrong_credentials', 'tv-sign-in-refused');
  });

  test(`TV Sign-in with no pairing code in ${language}`, async ({ openTv }) => {
    const page = await openTv({
      ...tvOptions,
      preparePage: (newPage) => newPage.route(START_URL, (route) => route.abort()),
    });
    await createRemoteDriver(page).selectControl(t('auth.signIn.submit'));
    await saveWhenVisible(page, 'pairing.unavailable.title', 'tv-pairing-unavailable');
  });

  test(`a TV is paired and removed in ${language}`, async ({ organisation, openTv }) => {
    const page = await openTv(tvOptions);
    const approval = { code: await readDeviceCode(page), name: 'Lobby', unit_id: organisation.unit.id };
    await page.route(STATUS_URL, (route) => route.abort());
    await saveWhenVisible(page, 'pairing.reconnecting', 'tv-pairing-reconnecting');
    await page.unroute(STATUS_URL);

    const tokenRoutes = [];
    await page.route(TOKEN_SIGN_IN_URL, (route) => void tokenRoutes.push(route));
    const { user_id } = await organisation.operator.callFunction('approveDeviceCode', approval);
    await saveWhenVisible(page, 'pairing.approved', 'tv-pairing-approved');
    await expect.poll(() => tokenRoutes.length).toBe(1);
    await tokenRoutes[0].continue();
    await waitUntilLive(page);

    await organisation.admin.callFunction('removeDisplay', { display_id: user_id });
    await readDeviceCode(page);
    await saveWhenVisible(page, 'auth.notice.removed', 'tv-sign-in-removed');
  });

  test(`a TV account with no organisation in ${language}`, async ({ openTv }) => {
    const page = await openTv({ ...tvOptions, user: await createTestAccount({ emailVerified: true }) });
    await saveWhenVisible(page, 'auth.tv.noOrganisationTitle', 'tv-welcome');
  });
}
