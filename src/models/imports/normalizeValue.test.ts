import { parseText } from '../../../test/transfer/importFiles';
import {
  buildDaylioCsv,
  buildDayOneJson,
  buildTodoistCsv,
} from '../../../test/transfer/sourceFiles';

function toFullWidth(value) {
  return value.replace(/[!-~]/g, (character) =>
    String.fromCharCode(character.charCodeAt(0) + 0xfee0),
  );
}

describe.each([
  ['a trailing period', (value) => value && `${value}.`],
  ['full-width characters', toFullWidth],
])('a value with %s', (_name, respellValue) => {
  function expectEqualResult(buildFile, values) {
    const result = parseText(buildFile(values.map(respellValue)));
    expect(result).toEqual({ ...parseText(buildFile(values)), warnings: [] });
  }

  it.each(['14:30', '2:30 pm'])('reads as the clean one in a Daylio row at %s', (time) => {
    expectEqualResult(
      (values) => buildDaylioCsv(values.join()),
      ['2025-06-14', '', '', time, 'good'],
    );
  });

  it.each(['9 Apr', 'every Friday at 2pm', '25/12/2027'])(
    'reads as the clean one in a Todoist row due %s',
    (date) => {
      expectEqualResult(
        ([type, ...values]) => buildTodoistCsv([type, 'Weed', ...values].join()),
        ['task', '', 'p2', '1', '', '', date, '', 'Europe/Berlin'],
      );
    },
  );

  it('reads as the clean one in a Day One entry', () => {
    expectEqualResult(
      ([creationDate, timeZone]) => buildDayOneJson([{ creationDate, timeZone }]),
      ['2025-06-14T20:15:00Z', 'Asia/Tokyo'],
    );
  });

  it('stays unchanged in a note', () => {
    const note = respellValue('Rain');
    const { records } = parseText(buildDaylioCsv(`2025-06-14,,,09:00,good,,,${note}`));
    expect(records.checkIns).toMatchObject([{ note }]);
  });
});
