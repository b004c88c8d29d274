import type { Effort } from '../../../src/models/task';

export const CATEGORY_COLORS = {
  Work: '#4C7FC0',
  Home: '#2F9E6B',
  Health: '#9A68C8',
  Money: '#E0A32E',
};

export type CategoryName = keyof typeof CATEGORY_COLORS;

interface TaskTemplate {
  title: string;
  category: CategoryName;
  effort: Effort;
}

export const TASK_TEMPLATES: TaskTemplate[] = [
  { title: 'Reply to the supplier', category: 'Work', effort: 'small' },
  { title: 'Submit expenses', category: 'Work', effort: 'small' },
  { title: 'Book a meeting room', category: 'Work', effort: 'small' },
  { title: 'Send the meeting notes', category: 'Work', effort: 'small' },
  { title: 'Clear the inbox', category: 'Work', effort: 'small' },
  { title: 'Update the team calendar', category: 'Work', effort: 'small' },
  { title: 'Review the contract', category: 'Work', effort: 'medium' },
  { title: 'Prepare the weekly update', category: 'Work', effort: 'medium' },
  { title: 'Give feedback on the mock-ups', category: 'Work', effort: 'medium' },
  { title: 'Tidy the project board', category: 'Work', effort: 'medium' },
  { title: 'Interview a candidate', category: 'Work', effort: 'medium' },
  { title: 'Write the project proposal', category: 'Work', effort: 'large' },
  { title: 'Finish the slide deck', category: 'Work', effort: 'large' },
  { title: 'Rework the onboarding guide', category: 'Work', effort: 'large' },
  { title: 'Take out the recycling', category: 'Home', effort: 'small' },
  { title: 'Change the bed', category: 'Home', effort: 'small' },
  { title: 'Descale the kettle', category: 'Home', effort: 'small' },
  { title: 'Return the library books', category: 'Home', effort: 'small' },
  { title: 'Post the parcel', category: 'Home', effort: 'small' },
  { title: 'Order printer ink', category: 'Home', effort: 'small' },
  { title: 'Do the weekly shop', category: 'Home', effort: 'medium' },
  { title: 'Cook for the week', category: 'Home', effort: 'medium' },
  { title: 'Clean the bathroom', category: 'Home', effort: 'medium' },
  { title: 'Catch up on laundry', category: 'Home', effort: 'medium' },
  { title: 'Hang the pictures', category: 'Home', effort: 'medium' },
  { title: 'Sort out the wardrobe', category: 'Home', effort: 'large' },
  { title: 'Paint the bookshelf', category: 'Home', effort: 'large' },
  { title: 'Stretch for ten minutes', category: 'Health', effort: 'small' },
  { title: 'Pick up the prescription', category: 'Health', effort: 'small' },
  { title: 'Walk at lunchtime', category: 'Health', effort: 'small' },
  { title: 'Book an eye test', category: 'Health', effort: 'small' },
  { title: 'Swim twenty lengths', category: 'Health', effort: 'medium' },
  { title: 'Go to yoga', category: 'Health', effort: 'medium' },
  { title: 'Cycle to work', category: 'Health', effort: 'medium' },
  { title: 'Long walk in the hills', category: 'Health', effort: 'large' },
  { title: 'Pay the electricity bill', category: 'Money', effort: 'small' },
  { title: 'Cancel the free trial', category: 'Money', effort: 'small' },
  { title: 'Move money to savings', category: 'Money', effort: 'small' },
  { title: 'Send the meter reading', category: 'Money', effort: 'small' },
  { title: 'Compare insurance quotes', category: 'Money', effort: 'medium' },
  { title: 'Go through the budget', category: 'Money', effort: 'medium' },
  { title: 'Gather the tax receipts', category: 'Money', effort: 'large' },
];

export const TASK_NOTES = [
  'The reference number is in the confirmation email.',
  'Ask whether it can wait until the end of the month.',
  'Took about an hour last time. Start before lunch.',
  'Check the opening hours first, and take a bag.',
];
