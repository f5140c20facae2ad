import { screen, waitFor } from 'expo-router/testing-library';

import { createFakeServices, UNIT_ID } from '../../../tests/support/fake-services';
import { pressTexts } from '../../../tests/support/press-texts';
import { renderApp } from '../../../tests/support/render-app';
import { getLanguageStore } from './language-store';

async function renderAccount(options) {
  const services = createFakeServices(options);
  await renderApp(services, '/account');
  return services;
}

test('shows who is signed in', async () => {
  await renderAccount();

  expect(await screen.findByText('Operator · Riverside Health')).toBeOnTheScreen();
  expect(screen.getByText('alex@example.com')).toBeOnTheScreen();
});

test("previews the display of the staff member's unit", async () => {
  await renderAccount();

  await pressTexts('Riverside Clinic');

  await waitFor(() => expect(screen).toHavePathnameWithParams(`/preview?unit=${UNIT_ID}`));
});

test('disables the preview while there is no unit', async () => {
  await renderAccount({ hasUnit: false });

  await screen.findByText('Available once there is a unit');

  expect(screen.getByRole('button', { name: /Preview display/ })).toBeDisabled();
});

test('applies the chosen language at once and after a restart', async () => {
  const services = await renderAccount();

  await pressTexts('Language', 'Français');

  expect(await screen.findByText('Associer une TV')).toBeOnTheScreen();
  expect(getLanguageStore({ ...services }).getState()).toBe('fr');
});

test('signs out only after the confirmation', async () => {
  const services = await renderAccount();
  await pressTexts('Sign out');
  expect(services.auth.signOut).not.toHaveBeenCalled();

  await pressTexts('Sign out');

  await waitFor(() => expect(screen).toHavePathname('/sign-in'));
});
