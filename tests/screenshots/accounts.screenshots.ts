import {
  getField,
  openVerificationLink,
  pressButton,
  readDeviceCode,
  signIn,
  signInWithRemote,
  typeWithRemote,
} from '../support/auth-flows';
import { expect, VIEWPORTS } from '../support/e2e-fixtures';
import { test } from '../support/fault-proxy';
import { createRemoteDriver } from '../support/remote-driver';
import { createTestAccount } from '../support/test-account';
import { createTestEmail, TEST_PASSWORD, updateStoredDocument } from '../support/test-organisation';
import { saveScreenshot, saveScreenshots } from './save-screenshot';

const STAFF_VIEWPORTS = [VIEWPORTS.phone, VIEWPORTS.tablet, VIEWPORTS.desktop];
const TV_VIEWPORTS = [VIEWPORTS.tv, VIEWPORTS.androidTv];
const LONG_NAME = 'Maria Aparecida da Conceição Albuquerque de Vasconcelos Melo';

async function saveWhenVisible(page, text, name, viewports = [page.viewportSize()]) {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  await saveScreenshots(page, name, viewports);
}

test('TV Sign-in', async ({ openTv }) => {
  const page = await openTv({ viewport: VIEWPORTS.tv });
  const remote = createRemoteDriver(page);
  await readDeviceCode(page);
  await saveScreenshots(page, 'tv-sign-in', TV_VIEWPORTS);

  await remote.selectControl('Email');
  await typeWithRemote(page, 'desk@river');
  await saveScreenshots(page, 'tv-sign-in-keyboard', TV_VIEWPORTS);

  await remote.pressBack();
  await signInWithRemote(page, { email: '.example', password: 'guess' });
  await saveWhenVisible(page, 'Wrong email or password', 'tv-sign-in-error');

  await remote.selectControl('Password');
  await remote.selectControl('Symbols');
  await saveScreenshot(page, 'tv-sign-in-symbols');
});

test('TV Sign-in with no network', async ({ openTv, faultProxy }) => {
  faultProxy.setFault('refuse');
  const page = await openTv({ ...faultProxy.appOptions, viewport: VIEWPORTS.tv });
  await createRemoteDriver(page).selectControl('Sign in');
  await saveWhenVisible(page, 'Can’t get a pairing code', 'tv-sign-in-offline');
});

test('TV with no organisation', async ({ openTv }) => {
  const user = await createTestAccount({ emailVerified: true });
  await saveWhenVisible(await openTv({ user, viewport: VIEWPORTS.tv }), 'Sign out', 'tv-welcome');
});

test('getting started', async ({ openPhone }) => {
  const page = await openPhone();
  const email = createTestEmail();
  await saveWhenVisible(page, 'Welcome to Beckon', 'sign-in', STAFF_VIEWPORTS);
  await signIn(page, { email, password: TEST_PASSWORD });
  await saveWhenVisible(page, 'Wrong email or password', 'sign-in-error');

  await pressButton(page, 'Forgot your password?');
  await saveWhenVisible(page, 'Send link', 'reset-password');
  await pressButton(page, 'Send link');
  await saveWhenVisible(page, 'Check your inbox', 'reset-password-sent');
  await pressButton(page, 'Back to sign-in');

  await pressButton(page, 'Use this device as a display');
  await saveWhenVisible(page, 'New code in', 'use-as-display', STAFF_VIEWPORTS);
  await pressButton(page, 'Back');

  await pressButton(page, 'Create an account');
  await pressButton(page, 'Create account');
  await saveWhenVisible(page, 'Fill in this field', 'sign-up', STAFF_VIEWPORTS);
  await getField(page, 'Email').fill(email);
  await getField(page, 'Password').fill(TEST_PASSWORD);
  await pressButton(page, 'Create account');
  await pressButton(page, 'I’ve opened the link');
  await saveWhenVisible(page, 'Not verified yet', 'welcome-verify', STAFF_VIEWPORTS);
  await openVerificationLink(email);
  await saveWhenVisible(page, 'Create your organisation', 'welcome-organisation', STAFF_VIEWPORTS);
});

test('Account and Pair a TV', async ({ organisation, openPhone }) => {
  const page = await openPhone({ user: organisation.admin, path: '/account' });
  await saveWhenVisible(page, 'Test Clinic', 'account', STAFF_VIEWPORTS);
  await page.getByRole('button', { name: /^Language/ }).click();
  await saveWhenVisible(page, 'Français', 'account-language');
  await page.keyboard.press('Escape');
  await pressButton(page, 'Sign out');
  await saveWhenVisible(page, 'Sign out?', 'account-sign-out');
  await pressButton(page, 'Cancel');

  await page.getByRole('button', { name: /^Pair a TV/ }).click();
  await saveWhenVisible(page, 'Code on the TV', 'pair', STAFF_VIEWPORTS);
  await getField(page, 'Code on the TV').fill('wwww wwww');
  await pressButton(page, 'Continue');
  await saveWhenVisible(page, 'WWWW-WWWW', 'pair-confirm');
  await pressButton(page, 'Pair TV');
  await saveWhenVisible(page, 'No screen shows this code', 'pair-error');

  const { code } = await organisation.admin.callFunction('deviceCodeStart', {});
  await getField(page, 'Code on the TV').fill(code);
  await getField(page, 'Name').fill(LONG_NAME);
  await pressButton(page, 'Continue');
  await pressButton(page, 'Pair TV');
  await saveWhenVisible(page, 'is paired', 'pair-success');
});

for (const locale of ['fr', 'ar']) {
  test(`screens in ${locale}`, async ({ organisation, openTv, openPhone }) => {
    const tv = await openTv({ locale, viewport: VIEWPORTS.tv });
    await readDeviceCode(tv);
    await saveScreenshot(tv, `tv-sign-in-${locale}`);
    await createRemoteDriver(tv).pressOk();
    await typeWithRemote(tv, 'desk@');
    await saveScreenshot(tv, `tv-sign-in-keyboard-${locale}`);

    await saveWhenVisible(await openPhone({ locale }), 'Beckon', `sign-in-${locale}`);
    await updateStoredDocument('staffUsers', organisation.admin.id, { name: LONG_NAME });
    for (const route of ['account', 'pair']) {
      const page = await openPhone({ locale, user: organisation.admin, path: `/${route}` });
      await saveWhenVisible(page, 'Test Clinic', `${route}-${locale}`);
    }
  });
}
