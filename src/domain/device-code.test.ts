import { buildPairingLink, deviceCodeSchema } from './device-code';

test.each(['WDJB-MJHT', 'wdjb mjht', ' WdjbMjht\n', 'WDJB–MJHT', '\u2068WDJB-MJHT\u2069'])('accepts %j', (text) => {
  expect(deviceCodeSchema.parse(text)).toBe('WDJBMJHT');
});

test.each(['', 'WDJB-MJH', 'WDJB-MJHTT', 'WDJB-MJH0', 'ADJB-MJHT', 'WDJB/MJHT'])('rejects %j', (text) => {
  expect(deviceCodeSchema.safeParse(text).success).toBe(false);
});

test('builds a deep link with the formatted code', () => {
  expect(buildPairingLink('WDJBMJHT')).toBe('beckon://pair?code=WDJB-MJHT');
});
