import { randomInt } from 'node:crypto';
import { existsSync } from 'node:fs';

import { AppError } from '@/domain/app-error';

import { defineCallable, warmInstanceCount } from '../shared/define-callable';
import { consumeRateLimit, type RateLimit } from '../shared/rate-limit';
import { getVoicesDirectory, readVoices } from './voice-store';

/**
 * TVs that share an account send their requests at the same moment. Each request counts against one random shard
 * of that account's limit, because transactions on a single counter would queue past the TV's deadline.
 */
const SHARD_COUNT = 16;
const SHARD_RATE_LIMIT: RateLimit = { name: 'neural-speech', maxCount: 20, windowMs: 60_000 };

export const neuralSpeech = defineCallable(
  'neuralSpeech',
  async ({ text, voice_id, language }, caller) => {
    const voices = await readVoices(getVoicesDirectory());
    const voice = voices.find((candidate) => candidate.language === language && [candidate.id, ''].includes(voice_id));
    if (!voice) throw new AppError('voice_unavailable', `No voice has voice_id="${voice_id}" and language=${language}`);

    await consumeRateLimit(SHARD_RATE_LIMIT, `${caller.id}/${randomInt(SHARD_COUNT)}`);

    // Every function loads this bundle, and only this one needs the engine's native libraries.
    const { synthesizeSpeech } = await import('./engine');
    return synthesizeSpeech(voice, text);
  },
  {
    memory: '2GiB',
    cpu: 2,
    concurrency: 16,
    timeoutSeconds: 30,
    maxInstances: 10,
    minInstances: existsSync(getVoicesDirectory()) ? warmInstanceCount : 0,
  },
);
