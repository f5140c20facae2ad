import { act, fireEvent, screen } from 'expo-router/testing-library';

import { UNIT_ID } from '../../../tests/support/fake-services';
import { renderApp } from '../../../tests/support/render-app';
import { createDisplayServices, renderDisplay } from '../../../tests/support/render-display';

function createStaffServices() {
  return createDisplayServices({ role: 'operator', formFactor: 'touch', deviceConfig: { unit_id: null } });
}

const renderPreview = () => renderDisplay(createStaffServices(), `/preview?unit=${UNIT_ID}`);

test('changes a setting by touch', async () => {
  await renderDisplay(createDisplayServices({ formFactor: 'touch' }));
  fireEvent.press(screen.getByLabelText('Settings'));

  fireEvent.press(screen.getByLabelText('Voice volume: next value'));

  expect(screen.getByText('85')).toBeOnTheScreen();
});

test('offers neither "Change unit" nor "Sign out" in a staff preview', async () => {
  await renderPreview();

  fireEvent.press(screen.getByLabelText('Settings'));

  expect(screen.getByLabelText('Test call')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/Change unit|Sign out/)).toBeNull();
});

test('returns from a staff preview to Account', async () => {
  await renderPreview();

  await act(async () => fireEvent.press(screen.getByLabelText('Back')));

  expect(screen).toHavePathname('/account');
});

test.each(['/preview', '/preview?unit=a%2Fb'])('redirects %s to Account', async (url) => {
  await renderApp(createStaffServices(), url);

  expect(screen).toHavePathname('/account');
});
