import antfu from '@antfu/eslint-config';
// The config calls Object.groupBy, which Node 20 lacks.
import 'object.groupby/auto';

const TESTS = ['**/*.test.ts', '**/*.test.tsx'];

/** Imports point one way: each folder lists the workspace packages that it may use. */
const MAY_IMPORT = {
  'packages/model': [],
  'packages/ssh': ['model'],
  'packages/sync': ['model'],
  'packages/workbench': ['model', 'ssh', 'sync'],
  'apps/mobile': ['model', 'ssh', 'sync', 'workbench'],
  'apps/server': ['model'],
  'apps/web': ['model', 'sync'],
};

function importRules([folder, allowed]) {
  const patterns = [
    {
      regex: `^@shellhaul/(?!(${allowed.join('|')})/)|\\.\\./(apps|packages)/`,
      message: 'Imports point one way: apps, workbench, ssh and sync, model.',
    },
    {
      regex: '\\.\\./(dev|test|bench)/',
      message: 'Production code imports no stand-in. An entry point hands it in.',
    },
    {
      regex: '^lucide-react-native$',
      allowTypeImports: true,
      message: 'Import icons singly: the package root adds 1.9 MB to the bundle.',
    },
  ];
  if (folder.startsWith('packages/')) {
    patterns.push({
      regex: '^(react|expo|@expo/|@react-native|jotai$|jotai/utils$)',
      message: 'Packages know nothing of React or Expo.',
    });
  }
  if (folder.startsWith('packages/') || folder === 'apps/mobile') {
    patterns.push({ regex: '^node:', allowTypeImports: true, message: 'The phone has no Node.' });
  }
  return {
    files: [`${folder}/**/*.{ts,tsx}`],
    ignores: TESTS,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

const NOT_ON_HERMES = 'The phone\'s JavaScript engine lacks this, or Node 20 does.';

const phoneRules = {
  files: ['apps/mobile/**/*.{ts,tsx}', 'packages/**/*.ts'],
  ignores: TESTS,
  rules: {
    // Here `buffer` and `events` are the npm packages.
    'unicorn/prefer-node-protocol': 'off',
    'no-restricted-globals': ['error', ...[
      'Buffer',
      'CompressionStream',
      'FinalizationRegistry',
      'Iterator',
      'MessageChannel',
      'WebAssembly',
      'setImmediate',
    ].map(name => ({ name, message: NOT_ON_HERMES })), {
      name: '__DEV__',
      message: 'A dev entry point hands stand-ins in.',
    }],
    'no-restricted-properties': ['error', ...[
      { property: 'toSorted' },
      { property: 'throwIfAborted' },
      { property: 'isSubsetOf' },
      { property: 'symmetricDifference' },
      { object: 'signal', property: 'reason' },
      { object: 'AbortSignal', property: 'abort' },
      { object: 'Array', property: 'fromAsync' },
      { object: 'Intl', property: 'ListFormat' },
      { object: 'Intl', property: 'PluralRules' },
      { object: 'Intl', property: 'RelativeTimeFormat' },
      { object: 'Intl', property: 'Segmenter' },
      { object: 'Map', property: 'groupBy' },
      { object: 'Object', property: 'groupBy' },
      { object: 'Promise', property: 'try' },
      { object: 'Promise', property: 'withResolvers' },
      { object: 'process', property: 'nextTick' },
    ].map(entry => ({ ...entry, message: NOT_ON_HERMES })), {
      property: 'localeCompare',
      message: 'Hermes builds a collator for each call. Use sortByName.',
    }, {
      object: 'Alert',
      message: 'Use useDialogs: Android\'s Alert drops buttons and has no prompt.',
    }],
    'no-restricted-syntax': ['error', {
      selector: 'VariableDeclaration[kind=/using/]',
      message: '`using` does not bundle.',
    }, {
      selector: 'CallExpression[callee.property.name="abort"][arguments.length>0]',
      message: 'The phone drops an abort\'s reason. Keep it in your own state.',
    }, {
      selector: 'NewExpression[callee.name="TextDecoder"] > Literal:not([value="utf-8"])',
      message: 'The phone\'s TextDecoder reads UTF-8 only.',
    }, {
      selector: 'MemberExpression[property.name="groups"][object.name=/match/i]',
      message: 'On Hermes, matchAll results have no named groups. Use numbered ones.',
    }, {
      selector: 'JSXOpeningElement[name.name="Text"] > [name.name="aria-live"]',
      message: 'On a phone, Text ignores aria-live. Use accessibilityLiveRegion.',
    }, {
      selector: 'JSXOpeningElement[name.name=/^(Switch|ActivityIndicator)$/] > [name.name=/^aria/]',
      message: 'On a phone, this component ignores aria props. Use accessibilityLabel.',
    }, {
      selector: 'BinaryExpression[left.property.name="OS"][right.value="web"]',
      message: 'The preview is not a target. Hand in what it needs from dev/.',
    }],
  },
};

const AI_IS_ASSISTIVE = 'The assistant has no way to reach a host. Hand it plain text.';

/** The folders of the assistant, each with all that it may import from the rest of the app. */
const ASSISTANT_MAY_IMPORT = {
  'packages/workbench/src/assistant': [
    '../storage/',
    '../cloud/server-address$',
    '@shellhaul/sync/fetch-adapter$',
  ],
  'apps/mobile/src/features/assistant': [
    '../../ui/',
    '../../app-context$',
    '@shellhaul/workbench/assistant/',
  ],
};

function assistantRules([folder, allowed]) {
  const exceptions = ['@shellhaul/model/', ...allowed].join('|').replaceAll('.', '\\.');
  const patterns = [
    { regex: `^(?!${exceptions})(\\.\\./|@shellhaul/)`, message: AI_IS_ASSISTIVE },
    { regex: '/app-context$', allowImportNames: ['useAssistant'], message: AI_IS_ASSISTIVE },
  ];
  return {
    files: [`${folder}/**/*.{ts,tsx}`],
    ignores: TESTS,
    // Under this name, the rule adds to the folder's other import rules and does not replace them.
    rules: { 'ts/no-restricted-imports': ['error', { patterns }] },
  };
}

export default antfu(
  {
    type: 'app',
    react: true,
    markdown: false,
    // Its fixes rewrite code to features that Hermes lacks, such as toSorted.
    e18e: false,
    stylistic: { semi: true, quotes: 'single', braceStyle: '1tbs' },
    typescript: {
      tsconfigPath: 'tsconfig.json',
      filesTypeAware: ['{apps,packages}/*/src/**/*.{ts,tsx}'],
      ignoresTypeAware: TESTS,
      overridesTypeAware: {
        'ts/promise-function-async': 'off',
        'ts/strict-boolean-expressions': 'off',
        'ts/switch-exhaustiveness-check': ['error', { considerDefaultExhaustiveForUnions: true }],
      },
    },
    // The preset takes any folder named output for a build's.
    ignores: ['**/nativewind-env.d.ts', 'patches', '!**/output'],
  },
  {
    files: ['**/*.{ts,tsx,js,cjs,mjs}'],
    rules: {
      'curly': ['error', 'all'],
      'no-nested-ternary': 'error',
      'no-void': 'off',
      'react-refresh/only-export-components': 'off',
      'style/brace-style': ['error', '1tbs'],
      'style/jsx-one-expression-per-line': 'off',
      'style/max-len': ['error', { code: 100, ignoreUrls: true, ignorePattern: '^import ' }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      'ts/explicit-function-return-type': ['error', { allowExpressions: true }],
      'ts/no-explicit-any': 'error',
    },
  },
  { files: ['bench/**', 'dev/**', 'test/phone-checks/**'], rules: { 'no-console': 'off' } },
  // Expo fills in EXPO_PUBLIC_ settings only where they are read from the global.
  { files: ['**/index.tsx'], rules: { 'node/prefer-global/process': 'off' } },
  { rules: { 'antfu/no-top-level-await': 'off' } },
  ...Object.entries(MAY_IMPORT).map(importRules),
  ...Object.entries(ASSISTANT_MAY_IMPORT).map(assistantRules),
  phoneRules,
);
