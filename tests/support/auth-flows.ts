import { expect } from '@playwright/test';

import { PROJECT_ID } from '../../dev/emulators/addresses';
import { createRemoteDriver } from './remote-driver';
import { testOrigins } from './test-ports';
import { waitUntil } from './wait-until';

/** Returns the newest email of `requestType` (VERIFY_EMAIL or PASSWORD_RESET) in the Auth emulator's outbox. */
function waitForEmail(email, requestType) {
  return waitUntil(async () => {
    const response = await fetch(`${testOrigins.auth}/emulator/v1/projects/${PROJECT_ID}/oobCodes`);
    const { oobCodes } = await response.json();
    return oobCodes.findLast((message) => message.email === email && message.requestType === requestType);
  });
}

export async function openVerificationLink(email) {
  const { oobLink } = await waitForEmail(email, 'VERIFY_EMAIL');
  expect((await fetch(oobLink)).ok).toBe(true);
}

/** Chooses `password` through the link in a password-reset or invitation email. */
export async function openPasswordResetLink({ email, password }) {
  const url = new URL((await waitForEmail(email, 'PASSWORD_RESET')).oobLink);
  url.searchParams.set('newPassword', password);
  expect((await fetch(url)).ok).toBe(true);
}

/** Returns the field labelled `label` on the top screen of the stack. */
export function getField(page, label) {
  return page.getByLabel(label, { exact: true }).filter({ visible: true });
}

export function pressButton(page, name) {
  return page.getByRole('button', { name, exact: true }).click();
}

async function fillCredentials(page, { email, password }) {
  await getField(page, 'Email').fill(email);
  await getField(page, 'Password').fill(password);
}

/** Starts on a phone's Sign-in. */
export async function signIn(page, credentials) {
  await fillCredentials(page, credentials);
  await pressButton(page, 'Sign in');
}

/** Starts on a phone's Sign-in, and ends on "Create your organisation". */
export async function signUp(page, credentials) {
  await pressButton(page, 'Create an account');
  await expect(page.getByRole('button', { name: 'Create account' })).toBeVisible();
  await fillCredentials(page, credentials);
  await pressButton(page, 'Create account');
  await openVerificationLink(credentials.email);
  await expect(getField(page, 'Organisation name')).toBeVisible();
}

/** Starts on "Create your organisation", and ends in Manage. */
export async function createOrganisation(page, name) {
  await getField(page, 'Organisation name').fill(name);
  await pressButton(page, 'Create organisation');
  await expect(page).toHaveURL(/\/manage$/);
}

export function readDeviceCode(displayPage) {
  return displayPage.getByTestId('device-code').innerText();
}

/** Starts on the phone's filled-in "Pair a TV" form, and ends on its success message. */
export async function confirmPairing(phonePage) {
  await pressButton(phonePage, 'Continue');
  await pressButton(phonePage, 'Pair TV');
  await expect(phonePage.getByText(/is paired$/)).toBeVisible();
}

/** Starts with the phone on "Pair a TV" and the display on its code. Keeps the suggested name and unit. */
export async function pairTv(phonePage, displayPage) {
  await getField(phonePage, 'Code on the TV').fill(await readDeviceCode(displayPage));
  await confirmPairing(phonePage);
}

/** Types lowercase letters, digits and `-_.@` on the TV's open keyboard. */
export async function typeWithRemote(page, text) {
  const remote = createRemoteDriver(page);
  for (const character of text) await remote.selectControl(character);
}

/** Starts on the TV's Sign-in, and uses remote keys only. */
export async function signInWithRemote(page, { email, password }) {
  const remote = createRemoteDriver(page);
  await remote.selectControl('Email');
  await typeWithRemote(page, email);
  await remote.selectControl('Next');
  await remote.expectFocus('g');
  await typeWithRemote(page, password);
  await remote.selectControl('Sign in');
}
