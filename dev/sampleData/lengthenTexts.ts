import { MAX_CATEGORY_NAME_LENGTH } from '../../src/models/category';
import { MAX_CHECK_IN_NOTE_LENGTH, MAX_TAG_LENGTH } from '../../src/models/checkIn';
import { MAX_ENTRY_TITLE_LENGTH } from '../../src/models/journalEntry';
import { MAX_TASK_TITLE_LENGTH } from '../../src/models/task';
import type { SampleData } from './SampleData';

/** Words that wrap, CJK, and a run with no break opportunity. */
const FILLERS = [
  ' and then go over every remaining detail with everyone involved',
  '明天去银行办事，顺便把上个月的账单和收据整理好。来週の打ち合わせの資料も準備する。',
  'Donaudampfschifffahrtsgesellschaftskapitän',
];

function padText(text: string, length: number, index: number): string {
  // The final character is not a space, because the schemas trim.
  return `${text.padEnd(length - 1, FILLERS[index % FILLERS.length])}.`;
}

/** Extends titles, names, tags and notes to their limits, to test layouts. */
export function lengthenTexts(data: SampleData): SampleData {
  return {
    ...data,
    categories: data.categories.map((category, index) => ({
      ...category,
      name: padText(category.name, MAX_CATEGORY_NAME_LENGTH, index),
    })),
    tasks: data.tasks.map((task, taskIndex) => ({
      ...task,
      title: padText(task.title, MAX_TASK_TITLE_LENGTH, taskIndex),
      checklist: task.checklist.map((item, index) => ({
        ...item,
        title: padText(item.title, MAX_TASK_TITLE_LENGTH, index),
      })),
    })),
    checkIns: data.checkIns.map((checkIn, index) => ({
      ...checkIn,
      feelings: checkIn.feelings.map((tag) => padText(tag, MAX_TAG_LENGTH, tag.length)),
      influences: checkIn.influences.map((tag) => padText(tag, MAX_TAG_LENGTH, tag.length)),
      note: checkIn.note && padText(checkIn.note, MAX_CHECK_IN_NOTE_LENGTH, index),
    })),
    journalEntries: data.journalEntries.map((entry, index) => ({
      ...entry,
      title: entry.title && padText(entry.title, MAX_ENTRY_TITLE_LENGTH, index),
    })),
  };
}
