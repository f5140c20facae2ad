import { act, fireEvent, screen } from 'expo-router/testing-library';

/** Presses the last match, which is in the topmost sheet if one is open. */
export async function pressControl(role, name) {
  const controls = await screen.findAllByRole(role, { name });
  await act(async () => fireEvent.press(controls.at(-1)));
}

export function pressButton(name) {
  return pressControl('button', name);
}

export async function changeText(label, text) {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}

/** Returns the input of each call of the function `name`. */
export function getCallInputs(services, name) {
  return services.functions.callFunction.mock.calls.filter((call) => call[0] === name).map((call) => call[1]);
}
