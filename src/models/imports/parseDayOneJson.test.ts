import { parseText } from '../../../test/transfer/importFiles';
import { buildDayOneJson } from '../../../test/transfer/sourceFiles';
import { convertHtmlToText } from '../journalHtml';

function parseEntry(entry) {
  return parseText(buildDayOneJson([entry]));
}

it.each([
  ['2025-06-14T23:30:00Z', 'Europe/Lisbon', '2025-06-15', 60],
  ['2025-01-01T03:00:00Z', 'America/St_Johns', '2024-12-31', -210],
  ['2025-01-01T00:00:00Z', 'UTC', '2025-01-01', 0],
  ['1948-02-03T20:00:00Z', 'Asia/Tokyo', '1948-02-04', 540],
  ['2025-06-14T23:30:00Z', undefined, '2025-06-15', 60],
])('dates %s in the zone %s', (creationDate, timeZone, localDate, utcOffset) => {
  expect(parseEntry({ creationDate, timeZone }).records.journalEntries).toMatchObject([
    { writtenAt: Date.parse(creationDate), localDate, utcOffset },
  ]);
});

it.each(['2025-06-14 08:15:00Z', '2025-06-14T10:15:00+0200'])(
  'reads the timestamp %s',
  (creationDate) => {
    expect(parseEntry({ creationDate }).records.journalEntries).toMatchObject([
      { writtenAt: Date.UTC(2025, 5, 14, 8, 15) },
    ]);
  },
);

it('reports an unknown zone and uses that of the device', () => {
  expect(parseEntry({ timeZone: 'Mars/Gale' })).toMatchObject({
    records: { journalEntries: [{ utcOffset: 60 }] },
    warnings: [{ code: 'unknownTimeZone', itemNumber: 1, value: 'Mars/Gale' }],
  });
});

it('takes the title from a leading heading', () => {
  expect(
    parseEntry({ text: '# Home *at last*\\!\n\nUnpacked\\.' }).records.journalEntries,
  ).toMatchObject([{ title: 'Home at last!', body: '<p>Unpacked.</p>' }]);
});

it('keeps in the body a heading that is too long for a title', () => {
  const heading = 'h'.repeat(121);
  expect(parseEntry({ text: `# ${heading}` }).records.journalEntries).toMatchObject([
    { title: '', body: `<h1>${heading}</h1>` },
  ]);
});

it.each([
  ['Saved to C:\\\\notes\\. Well\\-kept', '<p>Saved to C:\\notes. Well-kept</p>'],
  ['One\nTwo\n\nThree', '<p>One</p><p>Two</p><br><p>Three</p>'],
  ['- [x] Pack\n- [ ] Go', '<ul><li>☑ Pack</li><li>☐ Go</li></ul>'],
  ['[Map](https://example.com/a)', '<p>Map (https://example.com/a)</p>'],
  ['Met <Robin> at R&D', '<p>Met &lt;Robin&gt; at R&amp;D</p>'],
  ['<b onclick="run()">Hi</b>', '<p><b>Hi</b></p>'],
  ['<script>run()</script>', '<p>&lt;script&gt;run()&lt;/script&gt;</p>'],
  ['In <code>a<z and more', '<p>In <code>a&lt;z and more</code></p>'],
  ['[todo]: laundry', '<p>[todo]: laundry</p>'],
  ['1994. A wet year', '<p>1994. A wet year</p>'],
])('converts the Markdown %j', (text, body) => {
  expect(parseEntry({ text }).records.journalEntries).toMatchObject([{ body }]);
});

it('keeps as text what is nested too deeply to parse', () => {
  const [{ body }] = parseEntry({ text: `${'>'.repeat(20_000)} deep` }).records.journalEntries;
  expect(convertHtmlToText(body)).toMatch(/deep$/);
});

it('appends tags as searchable words', () => {
  expect(
    parseEntry({ text: 'Ferry', tags: ['road trip', '_x_'] }).records.journalEntries,
  ).toMatchObject([{ body: '<p>Ferry</p><br><p>#road-trip #_x_</p>' }]);
});

it('counts the media that it leaves out, and keeps an entry that had nothing else', () => {
  const text = '![](dayone-moment://A1)\n\n![](dayone-moment:/video/B2)';
  expect(parseEntry({ text, photos: [{}], videos: [{}] })).toMatchObject({
    omittedMediaCount: 2,
    records: { journalEntries: [{ body: '<p><i>2 attachments stayed in Day One.</i></p>' }] },
  });
});

it('reports bad and empty entries by number, and imports the rest', () => {
  const { records, warnings } = parseText(
    buildDayOneJson([{ creationDate: 'soon' }, {}, { text: undefined }]),
  );
  expect(records.journalEntries).toHaveLength(1);
  expect(warnings).toEqual([
    { code: 'invalidRecord', itemNumber: 1, value: 'entries.creationDate' },
    { code: 'emptyEntry', itemNumber: 3 },
  ]);
});

it.each([
  ["# Who's there, at 9:15?", "Who's there, at 9:15?"],
  ['## A _quiet_ day\\! ##', 'A quiet day!'],
])('reads the heading %s as the title', (heading, title) => {
  const { records } = parseText(buildDayOneJson([{ text: `${heading}\nRain` }]));
  expect(records.journalEntries).toMatchObject([{ title, body: '<p>Rain</p>' }]);
});
