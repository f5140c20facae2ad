import { defineCallable } from '../shared/define-callable';
import { getVoicesDirectory, readVoices } from './voice-store';

export const listVoices = defineCallable('listVoices', async () => {
  const voices = await readVoices(getVoicesDirectory());
  return { voices: voices.map(({ id, name, language }) => ({ id, name, language })) };
});
