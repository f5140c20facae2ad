import '../../../tests/support/tv-platform';

import { act, screen } from 'expo-router/testing-library';

import { AppError } from '@/domain/app-error';

import { createFakeServices } from '../../../tests/support/fake-services';
import { flushFocus, getFocusedLabel, pressBack, selectControl } from '../../../tests/support/native-remote';
import { renderApp } from '../../../tests/support/render-app';

const handlers = {
  deviceCodeStart: () => ({ code: 'WDJBMJHT', device_secret: 's'.repeat(43), expires_in_ms: 600_000 }),
  deviceCodeStatus: () => ({ status: 'pending' }),
};

async function renderSignIn(options = { handlers }) {
  const services = createFakeServices({ role: null, formFactor: 'tv', ...options });
  await renderApp(services);
  await screen.findByText('Set up this screen');
  await flushFocus();
  return services;
}

/** The keyboard follows the form, so its key is the last control with a label that both have. */
async function selectControls(labels) {
  for (const label of labels) await selectControl(screen.getAllByLabelText(label).at(-1));
}

const SIGN_IN_LABELS = ['Email', 'a', '@', 'b', '.com', 'Next', 'x', 'Sign in'];

test('shows the pairing code with a running countdown', async () => {
  await renderSignIn();

  await act(() => jest.advanceTimersByTimeAsync(18_500));

  expect(screen.getByText('WDJB-MJHT')).toBeOnTheScreen();
  expect(screen.getByText(/^New code in 9:4\d$/)).toBeOnTheScreen();
});

test('says when no pairing code is available', async () => {
  await renderSignIn({});

  expect(screen.getByText('Can’t get a pairing code')).toBeOnTheScreen();
});

test('types capitals, symbols and spaces, and deletes', async () => {
  const services = await renderSignIn();

  await selectControls(['Email', 'a', '@', 'b', '.com', 'Space', 'Next']);
  await selectControls(['Capitals', 'P', 'Symbols', '!', 'Space', '?', 'Delete', 'Letters', 'w', 'Sign in']);

  expect(services.auth.signInWithPassword).toHaveBeenCalledWith('a@b.com', 'P! w');
});

test('masks the password until it is revealed', async () => {
  await renderSignIn();
  await selectControls(['Password', 'a', 'b']);
  expect(screen.getByText('••')).toBeOnTheScreen();

  await selectControls(['Show password']);

  expect(screen.getByText('ab')).toBeOnTheScreen();
});

test('Back closes the keyboard and returns focus to the field', async () => {
  await renderSignIn();
  await selectControls(['Email', 'Next']);

  await pressBack();

  expect(screen.queryByLabelText('Space')).toBeNull();
  expect(getFocusedLabel()).toBe('Password');
});

test('names and focuses the field that is invalid', async () => {
  await renderSignIn();

  await selectControls(['Sign in']);

  expect(await screen.findByText('Email: Fill in this field')).toBeOnTheScreen();
  await flushFocus();
  expect(getFocusedLabel()).toBe('Email');
});

test('focuses the password after wrong credentials', async () => {
  const services = await renderSignIn();
  services.auth.signInWithPassword.mockRejectedValue(new AppError('wrong_credentials', 'refused'));

  await selectControls(SIGN_IN_LABELS);

  expect(await screen.findByText('Wrong email or password')).toBeOnTheScreen();
  await flushFocus();
  expect(getFocusedLabel()).toBe('Password');
});

test('offers only Sign out to an account with no StaffUser', async () => {
  const services = await renderSignIn();

  await act(async () => services.auth.setAccount({ uid: 'stranger', email: 'a@b.com', isEmailVerified: true }));

  expect(await screen.findByText('This account isn’t part of an organisation')).toBeOnTheScreen();
  expect(screen.getAllByRole('button').map((button) => button.props.accessibilityLabel)).toEqual(['Sign out']);
});
