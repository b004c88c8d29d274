const VIEW_LAYERS = ['screens', 'navigation', 'components', 'hooks'];
const DATA_LAYERS = ['db', 'api'];
const UI_PACKAGES = '^(react|react-native|@react-native|@react-navigation)([-/]|$)';

/** The directories of src/ that each layer may not import. */
const FORBIDDEN_LAYERS = {
  navigation: DATA_LAYERS,
  screens: DATA_LAYERS,
  components: ['screens', ...DATA_LAYERS],
  hooks: ['screens', ...DATA_LAYERS],
  store: VIEW_LAYERS,
  services: VIEW_LAYERS,
  db: [...VIEW_LAYERS, 'store', 'services', 'api'],
  api: [...VIEW_LAYERS, 'store', 'services', 'db'],
  device: [...VIEW_LAYERS, 'store', 'services', ...DATA_LAYERS],
  models: [...VIEW_LAYERS, 'store', 'services', ...DATA_LAYERS, 'device'],
};
const LAYERS_WITHOUT_UI = ['services', 'db', 'api', 'models'];

const COMMON_PATTERNS = [
  {
    regex: '^(\\.\\./)+(dev|test|bench|scripts)/',
    message: 'src/ is the release source, and cannot import dev or test code.',
  },
  {
    regex: '^\\..*/phone/',
    message: 'Only entry points import device/phone. Use the injected adapter.',
  },
  {
    regex: '^(node:|react-dom|react-native-web)',
    message: 'This module does not exist on a phone.',
  },
  {
    regex: '^lucide-react-native(/icons)?$',
    allowTypeImports: true,
    message: 'The barrel adds 1.6 MB of bytecode. Import lucide-react-native/icons/<name>.',
  },
  {
    regex: '^chrono-node$',
    allowTypeImports: true,
    message: 'The root bundles every language. Import chrono-node/en.',
  },
  {
    regex: '^drizzle-orm/op-sqlite',
    message: 'Its transactions do not roll back with op-sqlite 19. Use the SqlDriver.',
  },
];

function createImportConfig(directory, patterns) {
  return {
    files: [`${directory}/**/*.{ts,tsx}`],
    ignores: ['**/*.test.*'],
    rules: { 'no-restricted-imports': ['error', { patterns: [...COMMON_PATTERNS, ...patterns] }] },
  };
}

function createLayerConfig([layer, forbiddenLayers]) {
  const layerPattern = {
    regex: `^(\\.\\./)+(${forbiddenLayers.join('|')})/`,
    message: `src/${layer} cannot import ${forbiddenLayers.join(', ')}.`,
  };
  const uiPattern = { regex: UI_PACKAGES, message: `src/${layer} must also run in plain Node.` };
  return createImportConfig(
    `src/${layer}`,
    LAYERS_WITHOUT_UI.includes(layer) ? [layerPattern, uiPattern] : [layerPattern],
  );
}

export const importRules = [
  createImportConfig('src', []),
  ...Object.entries(FORBIDDEN_LAYERS).map(createLayerConfig),
];
