import { createTimeZone } from '../../../dev/fakes/createTimeZone';
import { parseText } from '../../../test/transfer/importFiles';
import { buildDaylioCsv } from '../../../test/transfer/sourceFiles';
import { convertHtmlToText } from '../journalHtml';

function parseRow({
  date = '2025-06-14',
  time = '09:00',
  mood = 'good',
  activities = '',
  title = '',
  note = '',
}) {
  return parseText(buildDaylioCsv(`"${date}",,,${time},${mood},${activities},${title},"${note}"`));
}

it('converts a row to a check-in at its wall time in the device zone', () => {
  const { records } = parseRow({
    time: '0:30',
    mood: ' Rad ',
    activities: 'rowing |  tea | Tea',
    title: 'Lake',
    note: 'Cold',
  });
  expect(records.checkIns).toMatchObject([
    {
      mood: 5,
      influences: ['rowing', 'tea'],
      note: 'Lake\nCold',
      at: Date.UTC(2025, 5, 13, 23, 30),
      localDate: '2025-06-14',
    },
  ]);
});

it.each([
  ['10:00 pm', '22:00'],
  ['1:49\u202FPM', '13:49'],
  ['12:46\u00A0am', '00:46'],
  ['12:05 p.m.', '12:05'],
  ['14:58:00', '14:58'],
  ['0.75', '18:00'],
])('reads the time %s', (time, expectedTime) => {
  const [{ at }] = parseRow({ date: '2025-01-14', time }).records.checkIns;
  expect(at).toBe(Date.parse(`2025-01-14T${expectedTime}Z`));
});

it.each([
  '14/06/2025',
  '6/14/25',
  '14.06.2025',
  '2025/6/14',
  '14-Jun-2025',
  'June 14, 2025',
  'Saturday, 14th June 2025',
  '2025-06-14 00:00:00',
  '20250614',
  '45822',
])('reads the date %s', (date) => {
  expect(parseRow({ date }).records.checkIns).toMatchObject([{ localDate: '2025-06-14' }]);
});

it('reads the oldest header, which has the year in its own column', () => {
  const { records } = parseText(
    'year,date,weekday,time,mood,activities,note\n2016,March 5,Saturday,8:00 pm,bad,,',
  );
  expect(records.checkIns).toMatchObject([{ localDate: '2016-03-05', mood: 2 }]);
});

it('takes the order of day and month from another row', () => {
  const { records } = parseText(
    buildDaylioCsv('6/14/2025,,,09:00,good,,,', '6/2/2025,,,09:00,good,,,'),
  );
  expect(records.checkIns.map(({ localDate }) => localDate)).toEqual(['2025-06-02', '2025-06-14']);
});

it('refuses dates whose order no row decides', () => {
  expect(() => parseRow({ date: '03/04/2025' })).toThrow(
    expect.objectContaining({
      reason: 'ambiguousDates',
      details: { line: 2, value: '03/04/2025' },
    }),
  );
});

it.each([
  ['unreadableDate', { date: '2025-02-30' }],
  ['unreadableTime', { time: '25:00' }],
  ['missingMood', { mood: '' }],
])('skips a row with the warning %s', (code, cells) => {
  expect(parseRow(cells)).toMatchObject({
    records: { checkIns: [] },
    warnings: [{ code, line: 2 }],
  });
});

it('keeps two rows of one minute, with ids that a later export does not change', () => {
  const row = '2025-06-14,,,09:00,good,,,';
  const [first] = parseText(buildDaylioCsv(row)).records.checkIns;
  const { checkIns } = parseText(buildDaylioCsv(`${row}Later`, row)).records;
  expect(checkIns.map(({ id, note }) => [id === first.id, note])).toEqual([
    [true, ''],
    [false, 'Later'],
  ]);
});

it('keeps the id of a row when another row of its minute gets its missing mood', () => {
  const parseRows = (mood) =>
    parseText(buildDaylioCsv('2025-06-14,,,09:00,good,,,', `2025-06-14,,,09:00,${mood},,,`));
  expect(parseRows('bad').records.checkIns).toContainEqual(parseRows('').records.checkIns[0]);
});

it('derives the same id in every time zone', () => {
  const text = buildDaylioCsv('2025-06-14,,,09:00,good,,,');
  const [{ id }] = parseText(text, { zone: createTimeZone('Asia/Tokyo') }).records.checkIns;
  expect(parseText(text).records.checkIns).toMatchObject([{ id }]);
});

it.each([
  ['<b>Swim</b><br><br>Then:<ul><li>soup</li><li>nap</li></ul>', 'Swim\n\nThen:\n• soup\n• nap'],
  ['I <3 R&D with <Sam> &amp; a<b', 'I <3 R&D with <Sam> & a<b'],
])('converts the note %s to text', (note, expectedNote) => {
  expect(parseRow({ note }).records.checkIns).toMatchObject([{ note: expectedNote }]);
});

it('moves a note over 1,000 characters whole into a linked entry', () => {
  const note = 'n'.repeat(1001);
  const { records, warnings } = parseRow({ title: 'Long day', note: `<b>${note}</b>` });
  expect(records.journalEntries).toMatchObject([
    {
      title: 'Long day',
      body: `<p><b>${note}</b></p>`,
      linkedCheckInIds: [records.checkIns[0].id],
    },
  ]);
  expect(warnings).toMatchObject([{ code: 'longNote', line: 2 }]);
});

it('splits a note that exceeds one entry, and loses none of it', () => {
  const note = '🌧&'.repeat(60_000);
  const { journalEntries } = parseRow({ note }).records;
  expect(journalEntries.length).toBeGreaterThan(1);
  expect(journalEntries.map(({ body }) => convertHtmlToText(body)).join('')).toBe(note);
});

it('keeps in the note an activity that is too long for an influence', () => {
  const activity = 'a'.repeat(41);
  expect(parseRow({ activities: `tea | ${activity}` }).records.checkIns).toMatchObject([
    { influences: ['tea'], note: `Activities: ${activity}` },
  ]);
});
