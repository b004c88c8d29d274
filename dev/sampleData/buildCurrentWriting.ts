import { addDays, addMonths, countDaysBetween, toUtcMidnight } from '../../src/models/time';
import {
  buildCheckIn,
  buildEntry,
  getMoment,
  getMorningMoment,
  getSampleId,
} from './sampleBuilders';
import type { SampleContext, SampleData } from './SampleData';

const weekdayFormat = new Intl.DateTimeFormat('en', { weekday: 'long', timeZone: 'UTC' });

/** The hand-written check-ins and journal entries. */
export function buildCurrentWriting(context: SampleContext): Partial<SampleData> {
  const { today } = context;
  const yearAgoOffset = countDaysBetween(today, addMonths(today, -12));
  const getHistoryCheckInId = (dayOffset: number): string =>
    getSampleId('checkIn', `${addDays(today, dayOffset)}/0`);

  return {
    checkIns: [
      buildCheckIn('today', getMorningMoment(context, 8 * 60 + 10), {
        mood: 4,
        feelings: ['Calm', 'Hopeful'],
        influences: ['Sleep', 'Exercise'],
        note: 'Ran before breakfast. Head feels clear.',
      }),
      buildCheckIn('yesterday', getMoment(context, -1, 18 * 60 + 5), {
        mood: 4,
        feelings: ['Grateful'],
        influences: ['Family'],
      }),
    ],
    journalEntries: [
      buildEntry('slowDay', getMoment(context, -1, 21 * 60 + 48), {
        title: `A slow ${weekdayFormat.format(toUtcMidnight(addDays(today, -1)))}`,
        body:
          '<p>We walked to the river after lunch and nobody looked at a phone. ' +
          'I want more afternoons like this one.</p><br>' +
          '<p>The hallway is finally clear, too. It took <b>an hour</b>, after three months of ' +
          'stepping over it.</p>',
        linkedCheckInIds: [getSampleId('checkIn', 'yesterday')],
        linkedTaskIds: [getSampleId('task', 'Clear out the hallway')],
      }),
      buildEntry('tooMuch', getMoment(context, -5, 22 * 60 + 10), {
        title: 'Too much at once',
        body:
          '<p>Six things on the list, two finished. ' +
          'Writing it down, the list was the problem and not the day.</p>',
        linkedCheckInIds: [getHistoryCheckInId(-5)],
      }),
      buildEntry('intentions', getMoment(context, -10, 10 * 60 + 30), {
        title: 'What I want from this year',
        body:
          '<p>Fewer plans, kept better.</p>' +
          '<ul><li>Run twice a week.</li><li>Call home on Sundays.</li></ul>',
      }),
      buildEntry('offsite', getMoment(context, -12, 20 * 60 + 15), {
        title: 'Ideas for the offsite',
        body:
          '<p>The best hour last time was the one with nothing planned.</p><br>' +
          '<h2>Worth trying</h2>' +
          '<ol><li>Start with a walk.</li><li>No slides before lunch.</li><li>Finish early.</li></ol>' +
          '<blockquote><p>Leave room for the conversation nobody scheduled.</p></blockquote>',
        linkedTaskIds: [getSampleId('task', 'Plan the team offsite')],
      }),
      buildEntry('dinner', getMoment(context, -19, 23 * 60 + 5), {
        title: 'Dinner with old friends',
        body:
          '<p>We meant to leave the café at nine and were still there when they stacked the ' +
          'chairs. I had forgotten how <i>easy</i> it is with them.</p>',
        linkedCheckInIds: [getHistoryCheckInId(-19)],
      }),
      buildEntry('hardDay', getMoment(context, -23, 21 * 60 + 20), {
        body: '<p>No sleep, no patience. Cancelled the evening and went to bed with a book.</p>',
        linkedCheckInIds: [getHistoryCheckInId(-23)],
      }),
      buildEntry('yearAgo', getMoment(context, yearAgoOffset, 22 * 60), {
        title: 'First day in the new flat',
        body: '<p>Boxes everywhere, and the kettle is in none of them.</p>',
      }),
    ],
  };
}
