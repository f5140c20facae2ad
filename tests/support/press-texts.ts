import { act, fireEvent, screen } from 'expo-router/testing-library';

/** Presses each text in turn. Of several matches it takes the last, which is the one in an open sheet. */
export async function pressTexts(...texts) {
  for (const text of texts) {
    const elements = await screen.findAllByText(text);
    await act(async () => fireEvent.press(elements.at(-1)));
  }
}
