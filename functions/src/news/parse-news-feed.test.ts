import fs from 'node:fs';
import path from 'node:path';

import { parseNewsFeed } from './parse-news-feed';

const NOW_MS = Date.parse('2026-09-15T12:00:00Z');
const RECENT_DATE = 'Tue, 15 Sep 2026 11:00:00 GMT';

const readFixture = (name) => fs.readFileSync(path.join(__dirname, 'fixtures', name), 'utf8');
const parseXml = (xml, language = 'en') => parseNewsFeed(xml, { source: 'Harbour Wire', language }, NOW_MS);
const listTitles = (xml) => parseXml(xml).map((item) => item.title);

function buildRss(items) {
  const elements = items.map(
    ({ title = 'Headline', date = RECENT_DATE }) => `<item><title>${title}</title><pubDate>${date}</pubDate></item>`,
  );
  return `<rss><channel><title>Feed</title>${elements.join('')}</channel></rss>`;
}

describe('formats', () => {
  test('sorts RSS items newest first', () => {
    expect(parseXml(readFixture('unsorted-rss.xml'))).toMatchObject([
      { title: 'Café on the pier wins a design prize', published_at: Date.parse('2026-09-15T11:15:00Z') },
      { title: 'Lighthouse gets a new lens', published_at: Date.parse('2026-09-15T07:30:00Z') },
      { title: 'Ferry timetable changes on Monday', published_at: Date.parse('2026-09-14T22:00:00Z') },
    ]);
  });

  test('reads an RDF item', () => {
    expect(parseXml(readFixture('rdf.xml'))).toEqual([
      {
        id: expect.any(String),
        title: 'Observatory opens its dome to visitors',
        source: 'Harbour Wire',
        published_at: Date.parse('2026-09-15T10:53:00Z'),
      },
    ]);
  });

  test('dates an Atom entry by its publication, or else by its update', () => {
    expect(parseXml(readFixture('atom.xml'))).toMatchObject([
      { title: 'Choir sings all night', published_at: Date.parse('2026-09-15T09:00:00Z') },
      { title: 'Footbridge reopens', published_at: Date.parse('2026-09-15T08:00:00Z') },
    ]);
  });

  test('keeps the id of an item whose title is edited', () => {
    const xml = readFixture('rdf.xml');

    expect(parseXml(xml.replace('dome', 'roof'))[0].id).toBe(parseXml(xml)[0].id);
  });

  test('rejects an HTML error page', () => {
    expect(() => parseXml('<html><body><h1>Service unavailable</h1></body></html>')).toThrow('Unrecognized');
  });

  test('rejects a feed that is truncated between two items', () => {
    const xml = buildRss([{}]).replace('</channel></rss>', '');

    expect(() => parseXml(xml)).toThrow('root end tag');
  });
});

describe('dates', () => {
  test.each([
    ['pt-BR', 'Seg, 14 Set 2026 19:42:40 -0300', '2026-09-14T22:42:40Z'],
    ['fr', 'mar., 15 sept. 2026 09:05:00 +0200', '2026-09-15T07:05:00Z'],
    ['ar', 'الثلاثاء، 15 سبتمبر 2026 09:05:00 +0300', '2026-09-15T06:05:00Z'],
    ['it', 'Tue, 15 Sep 2026 09:05:00 +0200', '2026-09-15T07:05:00Z'],
    ['en', '15 September 2026 05:05 EDT', '2026-09-15T09:05:00Z'],
    ['en', '2026-09-15T09:05:00+01:00', '2026-09-15T08:05:00Z'],
  ])('reads a date of a feed in %s: %s', (language, date, expected) => {
    expect(parseXml(buildRss([{ date }]), language)).toMatchObject([{ published_at: Date.parse(expected) }]);
  });

  test('keeps an item that is exactly 48 hours old', () => {
    expect(listTitles(buildRss([{ date: 'Sun, 13 Sep 2026 12:00:00 GMT' }]))).toEqual(['Headline']);
  });

  test.each([
    ['over 48 hours old', 'Sun, 13 Sep 2026 11:59:59 GMT'],
    ['dated next week', 'Tue, 22 Sep 2026 11:00:00 GMT'],
    ['undated', ''],
    ['dated with an unknown month', 'Tue, 15 Xyz 2026 11:00:00 GMT'],
  ])('drops an item that is %s', (_description, date) => {
    expect(listTitles(buildRss([{ date }]))).toEqual([]);
  });
});

describe('titles', () => {
  test.each([
    ['<![CDATA[<b>Salt</b> &amp; pepper]]>', 'Salt & pepper'],
    ['Caf&amp;eacute; owner&amp;#8217;s prize', 'Café owner’s prize'],
    ['<![CDATA[<img src="a.png" alt="photo"><a href="https://news.example">Linked</a>]]>', 'Linked'],
    ['<![CDATA[Quiet<script>alert(1)</script> day]]>', 'Quiet day'],
    ['Two\n   lines&lt;br&gt;joined', 'Two lines joined'],
    ['Inflation &lt; 2% &amp; falling', 'Inflation < 2% & falling'],
  ])('converts %j to plain text', (title, expected) => {
    expect(listTitles(buildRss([{ title }]))).toEqual([expected]);
  });

  test('truncates a title over 300 characters at a word boundary', () => {
    expect(listTitles(buildRss([{ title: 'harbour '.repeat(100) }]))).toEqual([`${'harbour '.repeat(37).trim()}…`]);
  });

  test('drops an item without a title', () => {
    expect(listTitles(buildRss([{ title: ' ' }, { title: 'Kept' }]))).toEqual(['Kept']);
  });

  test('lists a repeated headline once', () => {
    expect(listTitles(buildRss([{ title: 'Twice' }, { title: 'Twice' }]))).toEqual(['Twice']);
  });
});

test('returns the newest 10 items', () => {
  const items = Array.from({ length: 12 }, (_unused, minute) => ({
    title: `Minute ${minute}`,
    date: new Date(Date.UTC(2026, 8, 15, 11, minute)).toUTCString(),
  }));

  expect(listTitles(buildRss(items))).toEqual([11, 10, 9, 8, 7, 6, 5, 4, 3, 2].map((minute) => `Minute ${minute}`));
});
