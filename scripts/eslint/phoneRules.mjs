// Node and Chromium have these, so no test would notice their use.
const HERMES_MESSAGE = 'Hermes lacks this.';
const CLOCK_MESSAGE = 'Use the injected Clock and src/models/time.ts.';

const HERMES_PROPERTIES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  ...['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Segmenter', 'DisplayNames', 'Locale'].map(
    (property) => ({ object: 'Intl', property }),
  ),
].map((restriction) => ({ ...restriction, message: HERMES_MESSAGE }));

const RESTRICTED_GLOBALS = [
  { name: 'TextDecoder', message: HERMES_MESSAGE },
  { name: 'structuredClone', message: HERMES_MESSAGE },
  ...['window', 'document', 'localStorage', 'navigator'].map((name) => ({
    name,
    message: 'A phone has no DOM.',
  })),
  ...['__DEV__', 'jest'].map((name) => ({
    name,
    message: 'Pass the difference in from the entry point.',
  })),
];

const TEXT_ATTRIBUTES = 'accessibilityLabel|accessibilityHint|aria-label|placeholder|title|label';

const COMMON_SYNTAX = [
  {
    selector:
      "BinaryExpression:has(> MemberExpression[property.name='OS']) > Literal[value='web'], " +
      "CallExpression[callee.object.name='Platform'] Property[key.name='web']",
    message: 'src/ has no browser branch. Adapt the preview in dev/preview.',
  },
  {
    selector:
      'JSXText[value=/[A-Za-z]/], ' +
      ':matches(JSXElement, JSXFragment) > JSXExpressionContainer > Literal[value=/[A-Za-z]/], ' +
      `JSXAttribute[name.name=/^(${TEXT_ATTRIBUTES})$/] > Literal[value=/[A-Za-z]/]`,
    message: 'User-visible text goes through react-i18next.',
  },
];

const SYSTEM_CLOCK_SYNTAX = [
  "MemberExpression[object.name='Date'][property.name='now']",
  "NewExpression[callee.name='Date'][arguments.length!=1]",
  'CallExpression[arguments.length=0]' +
    '[callee.property.name=/^get(FullYear|Month|Date|Day|Hours|Minutes|TimezoneOffset)$/]',
].map((selector) => ({ selector, message: CLOCK_MESSAGE }));

export const phoneRules = [
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: ['**/*.test.*'],
    rules: {
      'no-console': 'error',
      'no-restricted-globals': ['error', ...RESTRICTED_GLOBALS],
      'no-restricted-properties': ['error', ...HERMES_PROPERTIES],
      'no-restricted-syntax': ['error', ...COMMON_SYNTAX, ...SYSTEM_CLOCK_SYNTAX],
    },
  },
  {
    files: ['src/device/phone/**/*.{ts,tsx}'],
    ignores: ['**/*.test.*'],
    rules: { 'no-restricted-syntax': ['error', ...COMMON_SYNTAX] },
  },
];
