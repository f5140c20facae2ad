import { openVerificationLink, readDeviceCode, signInWithRemote, typeWithRemote } from '../support/auth-flows';
import { expect, VIEWPORTS } from '../support/e2e-fixtures';
import { test } from '../support/fault-proxy';
import { createRemoteDriver } from '../support/remote-driver';
import { createTestAccount } from '../support/test-account';
import {
  createTestEmail,
  createTestOrganisation,
  TEST_PASSWORD,
  updateStoredDocument,
} from '../support/test-organisation';
import { saveScreenshot, saveScreenshots } from './save-screenshot';
import { testEachVariant } from './staff-variants';

const TV_VIEWPORTS = [VIEWPORTS.tv, VIEWPORTS.androidTv];

async function saveWhenVisible(page, text, name) {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  await saveScreenshot(page, name);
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

for (const locale of ['fr', 'ar']) {
  test(`TV Sign-in in ${locale}`, async ({ openTv }) => {
    const tv = await openTv({ locale, viewport: VIEWPORTS.tv });
    await readDeviceCode(tv);
    await saveScreenshot(tv, `tv-sign-in-${locale}`);
    await createRemoteDriver(tv).pressOk();
    await typeWithRemote(tv, 'desk@');
    await saveScreenshot(tv, `tv-sign-in-keyboard-${locale}`);
  });
}

testEachVariant('getting started', async ({ t, openApp }) => {
  const { page, pressButton, fillField, captureScreen, captureState } = await openApp();
  const email = createTestEmail();
  async function submitCredentials(submitLabel) {
    await fillField(t('auth.email'), email);
    await fillField(t('auth.password'), TEST_PASSWORD);
    await pressButton(submitLabel);
  }

  await captureScreen('sign-in', t('auth.signIn.title'));
  await submitCredentials(t('auth.signIn.submit'));
  await captureState('sign-in-error', t('errors.wrong_credentials'));

  await pressButton(t('auth.signIn.forgotPassword'));
  await captureState('reset-password', t('auth.reset.message'));
  await pressButton(t('auth.reset.submit'));
  await captureState('reset-password-sent', t('auth.reset.sentTitle'));
  await pressButton(t('auth.reset.backToSignIn'));

  await pressButton(t('pairing.asDisplay.title'));
  await captureScreen('use-as-display', t('pairing.asDisplay.note'));
  await pressButton(t('common.back'));
  await page.route('**/deviceCodeStart', (route) => route.abort());
  await pressButton(t('pairing.asDisplay.title'));
  await captureState('use-as-display-error', t('pairing.unavailable.title'));
  await pressButton(t('common.back'));

  await pressButton(t('auth.signUp.title'));
  await expect(page).toHaveURL(/sign-up/);
  await pressButton(t('auth.signUp.submit'));
  await captureScreen('sign-up', t('common.validation.required'));
  await submitCredentials(t('auth.signUp.submit'));
  await pressButton(t('auth.verify.check'));
  await captureState('welcome-verify', t('auth.verify.notVerified'));
  await openVerificationLink(email);
  await captureScreen('welcome-organisation', t('auth.organisation.name'));
});

testEachVariant('Account and Pair a TV', async ({ t, content, openApp }) => {
  const { admin } = await createTestOrganisation({ unit: { name: content.unitName } });
  await updateStoredDocument('staffUsers', admin.id, { name: content.staffName });
  const { pressButton, fillField, captureScreen, captureState } = await openApp({ user: admin, path: '/account' });
  await captureScreen('account', content.unitName);
  await pressButton(t('account.language'));
  await captureState('account-language', t('account.languageNote'));
  await pressButton(t('common.close'));
  await pressButton(t('common.signOut'));
  await captureState('account-sign-out', t('account.signOutTitle'));
  await pressButton(t('common.cancel'));

  await pressButton(t('pairing.title'));
  await captureScreen('pair', t('pairing.form.code'));
  await fillField(t('pairing.form.code'), 'wwww wwww');
  await fillField(t('pairing.form.name'), content.staffName);
  await pressButton(t('pairing.form.submit'));
  await captureState('pair-confirm', 'WWWW-WWWW');
  await pressButton(t('pairing.confirm.action'));
  await captureState('pair-error', t('errors.device_code_not_found'));

  const { code } = await admin.callFunction('deviceCodeStart', {});
  await fillField(t('pairing.form.code'), code);
  await pressButton(t('pairing.form.submit'));
  await pressButton(t('pairing.confirm.action'));
  await captureState('pair-success', t('pairing.success.withUnit'));
});
