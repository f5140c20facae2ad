import { DAY_MS, MINUTE_MS } from '@/domain/unit-time';

import { getDisplayProblem } from './display-health';

const NOW_MS = 100 * DAY_MS;
const ONLINE = { last_seen_at: NOW_MS - MINUTE_MS, has_audio: true };
const OFFLINE = { last_seen_at: NOW_MS - 5 * MINUTE_MS, has_audio: true };
const REPLACED = { last_seen_at: NOW_MS - 30 * DAY_MS, has_audio: false };

test.each([
  ['no display', [], null],
  ['an online display', [ONLINE], null],
  ['an offline display', [OFFLINE], 'offline'],
  ['a display that has been offline for weeks', [REPLACED], 'offline'],
  ['a display without audio', [{ ...ONLINE, has_audio: false }], 'no_audio'],
  ['one of two displays offline', [ONLINE, OFFLINE], 'some_offline'],
  ['an online display beside a replaced one', [ONLINE, REPLACED], null],
])('reports the problem of %s', (_description, heartbeats, expectedProblem) => {
  expect(getDisplayProblem(heartbeats, NOW_MS)).toBe(expectedProblem);
});
