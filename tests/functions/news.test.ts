import { SAMPLE_FEED_SOURCE, SAMPLE_HEADLINES, startSampleFeed } from '../../dev/sample-feed';
import { createFunctionCaller, createTestOrganisation } from '../support/test-organisation';
import { testPorts } from '../support/test-ports';

let organisation;
let feedServer;

beforeAll(async () => {
  [organisation, feedServer] = await Promise.all([createTestOrganisation(), startSampleFeed(testPorts.sampleFeed)]);
});

afterAll(() => void feedServer.close());

describe('newsFeed', () => {
  test("returns the feed's headlines to a display", async () => {
    const { items } = await organisation.display.callFunction('newsFeed', { unit_id: organisation.unit.id });

    expect(items).toMatchObject(SAMPLE_HEADLINES.map((title) => ({ title, source: SAMPLE_FEED_SOURCE })));
  });

  test('refuses a signed-out caller', async () => {
    await expect(createFunctionCaller(null)('newsFeed', { unit_id: organisation.unit.id })).rejects.toMatchObject({
      reason: 'unauthenticated',
    });
  });

  test("refuses another organisation's unit", async () => {
    const other = await createTestOrganisation();

    await expect(other.display.callFunction('newsFeed', { unit_id: organisation.unit.id })).rejects.toMatchObject({
      reason: 'not_found',
    });
  });
});

describe('listNewsFeeds', () => {
  test("lists only the deployer's feed when NEWS_FEED_URL is set", async () => {
    expect(await organisation.admin.callFunction('listNewsFeeds', {})).toEqual({
      feeds: [{ id: 'custom', source: SAMPLE_FEED_SOURCE, language: 'en' }],
    });
  });

  test.each(['operator', 'display'])('refuses the %s role', async (role) => {
    await expect(organisation[role].callFunction('listNewsFeeds', {})).rejects.toMatchObject({
      reason: 'permission_denied',
    });
  });
});
