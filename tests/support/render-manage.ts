import { act, fireEvent, screen } from 'expo-router/testing-library';

import { createFakeServices } from './fake-services';
import { renderApp } from './render-app';

/** Renders the app at `path` for an admin and returns the services. `seedData(database)` runs first. */
export async function renderManage(path, { seedData, ...options } = {}) {
  const services = createFakeServices({ role: 'admin', ...options });
  seedData?.(services.database);
  await renderApp(services, path);
  return services;
}

/** Presses the last match, which is in the topmost sheet if one is open. */
export async function pressControl(role, name) {
  const controls = await screen.findAllByRole(role, { name });
  await act(async () => fireEvent.press(controls.at(-1)));
}

export async function changeText(label, text) {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}

/** Returns the input of each call of the function `name`. */
export function getCallInputs(services, name) {
  return services.functions.callFunction.mock.calls.filter((call) => call[0] === name).map((call) => call[1]);
}
