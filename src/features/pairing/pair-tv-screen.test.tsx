import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';

import { AppError } from '@/domain/app-error';

import { createFakeServices, UNIT_ID } from '../../../tests/support/fake-services';
import { pressTexts } from '../../../tests/support/press-texts';
import { renderApp } from '../../../tests/support/render-app';

let approveDeviceCode;

beforeEach(() => {
  approveDeviceCode = jest.fn(({ name }) => ({ user_id: 'display-1', name }));
});

async function renderPairTv(path = '/pair?code=WDJB-MJHT') {
  await renderApp(createFakeServices({ handlers: { approveDeviceCode } }), path);
  await screen.findByText('Riverside Clinic');
}

test("approves a typed code for the staff member's unit", async () => {
  await renderPairTv('/pair');
  fireEvent.changeText(screen.getByLabelText('Code on the TV'), 'wdjb mjht');

  await pressTexts('Continue', 'Pair TV');

  expect(await screen.findByText('“Waiting room TV” is paired')).toBeOnTheScreen();
  expect(approveDeviceCode).toHaveBeenCalledWith({ code: 'WDJBMJHT', name: 'Waiting room TV', unit_id: UNIT_ID });
});

test('waits for the units before it shows the form', async () => {
  const services = createFakeServices();
  services.database.setOnline(false);
  await renderApp(services, '/pair');
  expect(screen.queryByText('Continue')).toBeNull();

  await act(async () => services.database.setOnline(true));

  expect(await screen.findByText('Continue')).toBeOnTheScreen();
});

test('approves nothing before the confirmation', async () => {
  await renderPairTv();

  await pressTexts('Continue', 'Cancel');

  expect(approveDeviceCode).not.toHaveBeenCalled();
});

test('can leave the unit to the TV', async () => {
  await renderPairTv();

  await pressTexts('Unit', 'Choose on the TV', 'Continue', 'Pair TV');

  expect(approveDeviceCode).toHaveBeenCalledWith(expect.objectContaining({ unit_id: null }));
});

test('explains a malformed code', async () => {
  await renderPairTv('/pair?code=WDJB-MJH0');

  await pressTexts('Continue');

  expect(await screen.findByText(/A code has no vowels or digits/)).toBeOnTheScreen();
});

test('returns to the form with the error for an expired code', async () => {
  approveDeviceCode.mockRejectedValue(new AppError('device_code_expired', 'expired'));
  await renderPairTv();

  await pressTexts('Continue', 'Pair TV');

  expect(await screen.findByText(/^This code has expired/)).toBeOnTheScreen();
  expect(screen.queryByText('Pair TV')).toBeNull();
});

test('keeps the confirmation open for a retry after a network failure', async () => {
  approveDeviceCode.mockRejectedValueOnce(new AppError('network', 'offline'));
  await renderPairTv();
  await pressTexts('Continue', 'Pair TV');
  await screen.findByText('No connection – retry');

  await pressTexts('Pair TV');

  expect(await screen.findByText('“Waiting room TV” is paired')).toBeOnTheScreen();
});

test('goes to the start after a deep link', async () => {
  await renderPairTv();

  await pressTexts('Continue', 'Pair TV', 'Done');

  await waitFor(() => expect(screen).toHavePathname('/queue'));
});
