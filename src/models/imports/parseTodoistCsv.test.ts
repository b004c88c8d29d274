import { parseText } from '../../../test/transfer/importFiles';
import { buildTodoistCsv } from '../../../test/transfer/sourceFiles';

function parseRows(...rows) {
  return parseText(buildTodoistCsv(...rows));
}

it.each(['Garden.csv', 'Garden (2).CSV', 'Garden [6Xr4c9].csv'])(
  'names the category after %s',
  (fileName) => {
    const text = buildTodoistCsv('task,Weed');
    const { records } = parseText(text, { fileName });
    expect(records.categories).toMatchObject([{ name: 'Garden', id: records.tasks[0].categoryId }]);
    expect(records.tasks).toEqual(parseText(text).records.tasks);
  },
);

it('reads priority 1 as the highest', () => {
  const { tasks } = parseRows(
    ...['1', '2', '3', '4', ''].map((priority) => `task,Weed,,${priority}`),
  ).records;
  expect(tasks.map(({ priority }) => priority)).toEqual(['high', 'medium', 'low', 'none', 'none']);
});

it('gives tasks with the same title different ids', () => {
  const [first, second] = parseRows('task,Weed', 'task,Weed').records.tasks;
  expect(first.id).not.toBe(second.id);
});

it.each([
  ['9 Apr', '', { dueDate: '2027-04-09' }],
  ['25/12/2027', '', { dueDate: '2027-12-25' }],
  ['12/25/2027', '', { dueDate: '2027-12-25' }],
  ['2027-03-04', '', { dueDate: '2027-03-04' }],
  ['2 Jan 2026 09:35', 'GMT -3:00', { dueAt: Date.UTC(2026, 0, 2, 12, 35) }],
  ['ev sun', '', { dueDate: '2027-01-17', recurrence: { frequency: 'weekly', weekdays: [0] } }],
  [
    'every Friday at 2pm',
    'Europe/Berlin',
    { dueAt: Date.UTC(2027, 0, 15, 13), recurrence: { weekdays: [5] } },
  ],
])('reads the date %s', (date, zoneName, schedule) => {
  expect(parseRows(`task,Weed,,,,,,${date},en,${zoneName}`)).toMatchObject({
    records: { tasks: [schedule] },
    warnings: [],
  });
});

it.each([
  ['jeden Montag', 'unreadableDueDate'],
  ['03/04/2027', 'ambiguousDueDate'],
])('keeps the date %s in the notes and reports it', (date, code) => {
  expect(parseRows(`task,Weed,,,,,,${date}`)).toMatchObject({
    records: { tasks: [{ dueDate: null, notes: `Date in Todoist: ${date}` }] },
    warnings: [{ code, line: 2, value: date }],
  });
});

it('takes the order of day and month from another row', () => {
  const { tasks } = parseRows('task,Sow,,,,,,3/4/2027', 'task,Reap,,,,,,9/25/2027').records;
  expect(tasks).toMatchObject([{ dueDate: '2027-03-04' }, { dueDate: '2027-09-25' }]);
});

it('gives a title the same id in either Unicode form', () => {
  expect(parseRows('task,Café'.normalize('NFD'))).toEqual(parseRows('task,Café'));
});

it('keeps the description, comments and section in the notes, and ignores the date of a comment', () => {
  const { records, warnings } = parseRows(
    'meta,view_style=list',
    'section,Beds',
    'task,Weed,By hand',
    'note,Wear gloves,,,,,,2026-05-01',
  );
  expect(records.tasks).toMatchObject([
    { notes: 'By hand\n\nWear gloves\n\nSection: Beds', dueDate: null },
  ]);
  expect(warnings).toEqual([]);
});

it('makes a plain subtask a checklist item, and one with details a task', () => {
  const { tasks } = parseRows('task,Plant,,4,1', 'task,Dig,,4,2', 'task,Water,,1,2').records;
  expect(tasks).toMatchObject([
    { title: 'Plant', checklist: [{ title: 'Dig', isDone: false }] },
    { title: 'Water', priority: 'high', notes: 'Subtask of: Plant' },
  ]);
});

it('makes tasks of the subtasks that exceed a checklist', () => {
  const { tasks } = parseRows('task,Plant', ...Array(101).fill('task,Dig,,,2')).records;
  expect(tasks.map(({ checklist }) => checklist.length)).toEqual([100, 0]);
});

it('continues a title over 200 characters in the notes', () => {
  const content = 'word '.repeat(60).trim();
  const { records, warnings } = parseRows(`task,${content}`);
  expect(`${records.tasks[0].title} ${records.tasks[0].notes}`).toBe(content);
  expect(warnings).toMatchObject([{ code: 'longTitle', line: 2 }]);
});

it.each([
  ['missingTitle', 'task,'],
  ['unknownRowType', 'chore,Weed'],
  ['orphanComment', 'note,About the project'],
  ['emptySection', 'section,Beds'],
  ['notesTooLong', `task,Weed,${'n'.repeat(20_001)}`],
])('skips a row with the warning %s', (code, row) => {
  expect(parseRows(row)).toMatchObject({
    records: { tasks: [], categories: [] },
    warnings: [{ code, line: 2 }],
  });
});
