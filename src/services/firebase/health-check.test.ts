import { runHealthCheck } from './health-check';

const SETTINGS = { firestoreOrigin: 'https://firestore.invalid', projectId: 'test' };
const getIdToken = async () => 'id-token';

const mockResponse = (body, status) => jest.spyOn(global, 'fetch').mockResolvedValue(new Response(body, { status }));

afterEach(() => jest.restoreAllMocks());

test('returns the server time and the revision', async () => {
  const found = { fields: { revision: { integerValue: '42' } } };
  mockResponse(JSON.stringify([{ found, readTime: '2027-01-12T10:00:00.123456Z' }]), 200);

  expect(await runHealthCheck(SETTINGS, getIdToken, 'unit-1')).toEqual({
    serverTimeMs: Date.parse('2027-01-12T10:00:00.123Z'),
    revision: 42,
  });
});

test.each([
  ['a refusal', '[]', 403, 'permission_denied'],
  ['a server error', '[]', 503, 'network'],
  ["a captive portal's page", '<html></html>', 200, 'network'],
])('rejects %s', async (_description, body, status, reason) => {
  mockResponse(body, status);

  await expect(runHealthCheck(SETTINGS, getIdToken, 'unit-1')).rejects.toMatchObject({ reason });
});

test('times out after 5 s when the token refresh hangs', async () => {
  jest.useFakeTimers();
  const check = runHealthCheck(SETTINGS, () => new Promise(() => {}), 'unit-1');
  jest.advanceTimersByTime(5_000);

  await expect(check).rejects.toMatchObject({ reason: 'network' });
});
