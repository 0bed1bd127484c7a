const path = require('node:path');
const preset = require('jest-expo/jest-preset');

const root = path.join(__dirname, '../..');
const app = path.join(root, 'apps/mobile');

/** These ship only as ES modules, which Jest must have transformed. */
const MODULE_PACKAGES = [
  'lucide-react-native',
  'p-limit',
  'pretty-bytes',
  'shlex',
  'uuid',
  'yocto-queue',
];

const [transformer, babelOptions] = preset.transform['\\.[jt]sx?$'];
const babel = [transformer, { caller: babelOptions.caller, configFile: `${app}/babel.config.js` }];

module.exports = {
  preset: 'jest-expo',
  rootDir: root,
  roots: [`${app}/src`],
  testMatch: ['**/*.test.tsx'],
  setupFiles: [require.resolve('./native-modules.cjs')],
  // With a cold cache, the first test also waits for Babel to compile every screen.
  testTimeout: 240_000,
  maxWorkers: 2,
  transform: { '\\.[jt]sx?$': babel, '\\.mjs$': babel },
  transformIgnorePatterns: preset.transformIgnorePatterns
    .map(pattern => pattern.replace('(?!(', `(?!(${MODULE_PACKAGES.join('|')}|`)),
};
