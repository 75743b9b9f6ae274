const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');

// What each folder may import besides itself. dev/ and test/ may import anything.
const allowedImports = {
  'index.ts': ['boot', 'ble', 'phone', 'link'],
  boot: ['app', 'components', 'hooks', 'redux', 'link', 'db', 'domain', 'utils', 'assets'],
  app: ['components', 'hooks'],
  components: ['hooks', 'redux', 'linkCheck', 'manual', 'alerts', 'domain', 'utils', 'assets'],
  hooks: ['redux', 'alerts', 'domain', 'utils'],
  redux: ['linkCheck', 'alerts', 'link', 'db', 'phone', 'domain', 'utils'],
  manual: ['alerts', 'domain', 'utils', 'assets'],
  linkCheck: ['alerts', 'link', 'domain', 'utils'],
  alerts: ['link', 'domain', 'utils'],
  phone: ['link', 'utils', 'assets'],
  ble: ['link'],
  link: ['domain'],
  db: ['domain'],
  assets: ['domain'],
  domain: [],
  utils: [],
};
const places = [...Object.keys(allowedImports), 'dev', 'test'];
const zones = Object.entries(allowedImports).map(([place, allowed]) => ({
  target: `./${place}`,
  from: places.filter((other) => other !== place && !allowed.includes(other)).map((p) => `./${p}`),
}));

const missingInHermes = 'Hermes does not have it, and no test in Node or Chromium would notice.';

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'android/', 'ios/', 'test-results/'] },
  expo,
  {
    settings: { 'import/resolver': { typescript: { project: './tsconfig.json' } } },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...zones,
            { target: './components/ui', from: './redux' },
            // The store knows the phone's interfaces, and only an entry knows its adapters.
            { target: './redux', from: './phone', except: ['./services.ts'] },
          ],
        },
      ],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: missingInHermes },
        { object: 'Object', property: 'groupBy', message: missingInHermes },
        { object: 'Map', property: 'groupBy', message: missingInHermes },
      ],
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  {
    ignores: ['ble/**', 'test/**'],
    rules: { 'no-restricted-imports': ['error', 'react-native-ble-plx'] },
  },
]);
