import { act, screen, waitFor } from 'expo-router/testing-library';

import { createFakeServices, UNIT_ID, USER_ID } from '../../../tests/support/fake-services';
import { renderApp } from '../../../tests/support/render-app';

function listTabLabels() {
  return screen.getAllByRole('tab').map((tab) => tab.props.accessibilityLabel);
}

test.each([
  ['a signed-out TV', { role: null, formFactor: 'tv' }, '/sign-in'],
  ['a TV without a unit', { role: 'display', formFactor: 'tv' }, '/units'],
  ['an admin on a TV', { role: 'admin', formFactor: 'tv', deviceConfig: { unit_id: UNIT_ID } }, '/display'],
  ['a display account on a tablet', { role: 'display', deviceConfig: { unit_id: UNIT_ID } }, '/display'],
  ['an operator on a phone', { role: 'operator' }, '/queue'],
])('routes %s', async (_description, options, expectedPathname) => {
  await renderApp(createFakeServices(options));

  await waitFor(() => expect(screen).toHavePathname(expectedPathname));
});

test('redirects a TV away from a staff route', async () => {
  await renderApp(createFakeServices({ role: 'admin', formFactor: 'tv' }), '/manage');

  await waitFor(() => expect(screen).toHavePathname('/units'));
});

test('shows an admin all five tabs', async () => {
  await renderApp(createFakeServices({ role: 'admin' }));

  await waitFor(() => expect(listTabLabels()).toEqual(['Queue', 'History', 'Reports', 'Manage', 'Account']));
});

test('removes the admin tabs when the role changes to operator', async () => {
  const services = createFakeServices({ role: 'admin' });
  await renderApp(services, '/manage');

  await act(async () => services.database.saveDocument('staffUsers', { id: USER_ID, role: 'operator' }));

  await waitFor(() => expect(listTabLabels()).toEqual(['Queue', 'History', 'Account']));
});
