const HERMES_MESSAGE = 'Not available in Hermes, though Node and Chromium have it.';

const hermesGlobals = ['TextDecoder', 'structuredClone', 'crypto'].map((name) => ({
  name,
  message: HERMES_MESSAGE,
}));
const hermesProperties = [
  { property: 'toSorted' },
  { property: 'formatToParts' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'ListFormat' },
].map((restriction) => ({ ...restriction, message: HERMES_MESSAGE }));

const buildFlag = { name: '__DEV__', message: 'The entry point injects services; src/ has no build branch.' };
const networkGlobals = ['fetch', 'XMLHttpRequest', 'WebSocket'].map((name) => ({
  name,
  message: 'The photo upload in src/services/http is the only network request.',
}));

const webBranch = { selector: 'Literal[value="web"]', message: 'src/ has no branch for the preview.' };
const colorLiteral = {
  selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]',
  message: 'Use a colour token from src/shared/theme.',
};

const ignores = ['**/*.test.*'];

export const phoneRuntimeConfigs = [
  {
    files: ['src/**'],
    ignores,
    rules: {
      'no-restricted-globals': ['error', ...hermesGlobals, buildFlag, ...networkGlobals],
      'no-restricted-properties': ['error', ...hermesProperties],
      'no-restricted-syntax': ['error', webBranch, colorLiteral],
    },
  },
  { files: ['src/shared/theme/**'], ignores, rules: { 'no-restricted-syntax': ['error', webBranch] } },
  {
    files: ['src/services/http/**'],
    ignores,
    rules: { 'no-restricted-globals': ['error', ...hermesGlobals, buildFlag] },
  },
];
