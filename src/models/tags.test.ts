import { rankFeelings, toggleTag } from './tags';

const PRESETS = { 1: ['Sad'], 2: ['Tired'], 3: ['Steady'], 4: ['Calm', 'Proud'], 5: ['Happy'] };

describe('rankFeelings', () => {
  it('lists the presets nearest to the mood first', () => {
    expect(rankFeelings(5, PRESETS, [])).toEqual([
      'Happy',
      'Calm',
      'Proud',
      'Steady',
      'Tired',
      'Sad',
    ]);
  });

  it('puts a used feeling first at the mood that it was named with', () => {
    const usages = [{ tag: 'Cosy', checkInCount: 2, moodSum: 8 }];

    expect(rankFeelings(4, PRESETS, usages).slice(0, 2)).toEqual(['Cosy', 'Calm']);
    expect(rankFeelings(1, PRESETS, usages).slice(0, 3)).toEqual(['Sad', 'Tired', 'Steady']);
  });

  it('lists a used preset once', () => {
    const usages = [{ tag: 'proud', checkInCount: 1, moodSum: 4 }];

    expect(rankFeelings(4, PRESETS, usages)).toEqual([
      'proud',
      'Calm',
      'Steady',
      'Happy',
      'Tired',
      'Sad',
    ]);
  });
});

it('deselects a tag that is stored in another case', () => {
  expect(toggleTag(['calm', 'Proud'], 'Calm')).toEqual(['Proud']);
});
