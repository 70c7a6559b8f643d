import { readdirSync } from 'node:fs';
import { defineConfig, globalIgnores } from 'eslint/config';
import expo from 'eslint-config-expo/flat.js';
import prettier from 'eslint-config-prettier/flat';
import globals from 'globals';

const screens = ['./app/components', './app/navigation'];
const services = ['./app/api', './app/caching', './app/device'];

// A part that other features use sits at the top of its feature's folder.
const features = readdirSync(new URL('app/components', import.meta.url));
const privateParts = features
  .filter((feature) => feature !== 'common')
  .map((feature) => ({
    target: [
      './app/navigation',
      ...features.filter((other) => other !== feature).map((other) => `./app/components/${other}`),
    ],
    from: `./app/components/${feature}/common`,
    message: "A feature's common/ is its own.",
  }));

const awayFromSocket = readdirSync(new URL('app/stores', import.meta.url))
  .filter((name) => name !== 'live')
  .map((name) => `./app/stores/${name}`);

// Bottom first. A server folder imports only those before it, so no two import each other.
const SERVER_LAYERS = {
  platform: ['runtime', 'db', 'importing', 'http', 'realtime', 'sms'],
  stores: ['boundaries', 'users', 'meetupStore', 'messageStore', 'photos'],
  news: ['notifications', 'alerts'],
  features: [
    ...['neighborhoods', 'places', 'meetups', 'reports', 'chat', 'attendance', 'moderation'],
    ...['deletion', 'auth', 'accounts', 'service', 'nearby', 'blocks', 'pages'],
    ...['wordFilter', 'exporting', 'stats'],
  ],
  wiring: ['demo', 'wiring', 'cli', 'testing'],
};
const serverFolders = Object.values(SERVER_LAYERS).flat();
const serverDirections = readdirSync(new URL('server', import.meta.url))
  .filter((name) => !name.includes('.') && name !== 'testing')
  .map((folder) => ({
    target: `./server/${folder}/**/!(*.test).js`,
    from: './server',
    except: serverFolders.slice(0, serverFolders.indexOf(folder) + 1),
    message: 'A folder imports only those before it in SERVER_LAYERS.',
  }));

const importDirections = [
  { target: './rules', from: ['./app', './server'] },
  { target: './server', from: './app' },
  { target: './app', from: './server' },
  { target: screens, from: services, message: 'Screens go through stores/.' },
  { target: ['./app/stores', './app/utils'], from: screens },
  { target: [...services, './app/utils'], from: [...screens, './app/stores'] },
  { target: awayFromSocket, from: './app/api/socket.js', message: 'Go through stores/live.' },
  ...privateParts,
  ...serverDirections,
];

const HERMES_LACKS_IT = "The phones' engine, Hermes, lacks it.";

// Node and browsers have these, so only a phone would show the crash.
const missingFromHermes = [
  { property: 'toSorted' },
  { property: 'isWellFormed' },
  { property: 'toWellFormed' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'crypto' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Iterator' },
  ...['Segmenter', 'ListFormat', 'RelativeTimeFormat', 'DisplayNames'].map((property) => ({
    object: 'Intl',
    property,
  })),
].map((feature) => ({ ...feature, message: HERMES_LACKS_IT }));

// Arrays have most of these names too, so only a call on what is plainly an iterator is caught.
const ITERATOR_HELPERS = 'map|filter|take|drop|flatMap|reduce|toArray|forEach|some|every|find';
const iteratorHelper = {
  selector:
    `MemberExpression[property.name=/^(${ITERATOR_HELPERS})$/] > CallExpression.object` +
    '[callee.property.name=/^(keys|values|entries|matchAll)$/][callee.object.name!="Object"]',
  message: `${HERMES_LACKS_IT} Spread the iterator into an array first.`,
};

const socketListener = {
  selector: 'CallExpression[callee.object.name="socket"][callee.property.name=/^(on|once|onAny)$/]',
  message: 'Add a row to stores/live/sync/events.js.',
};

export default defineConfig([
  globalIgnores(['app/{dist,generated,ios,android}', '**/.expo', '.data', 'test-results']),
  expo,
  prettier,
  {
    settings: { react: { version: '19.2' } },
    rules: {
      'import/no-restricted-paths': [
        'error',
        { basePath: import.meta.dirname, zones: importDirections },
      ],
      // These parse every imported package, which takes most of the lint's time.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'max-lines': ['error', { max: 260, skipBlankLines: true, skipComments: true }],
    },
  },
  {
    files: ['*.js', '{server,e2e,bench,scripts}/**', 'app/*.config.*', 'app/**/*.test.js'],
    languageOptions: { ecmaVersion: 'latest', globals: globals.node },
    // The resolver does not read package `exports`; Node itself fails on a bad import here.
    rules: { 'import/no-unresolved': 'off', 'expo/no-env-var-destructuring': 'off' },
  },
  {
    files: ['{app,rules}/**/*.{js,jsx}'],
    ignores: ['**/*.{test,web}.*'],
    rules: {
      'no-restricted-properties': ['error', ...missingFromHermes],
      'no-restricted-syntax': ['error', iteratorHelper, socketListener],
    },
  },
  {
    files: ['app/stores/live/sync/events.js'],
    rules: { 'no-restricted-syntax': ['error', iteratorHelper] },
  },
  {
    files: ['app/{components,navigation}/**'],
    ignores: ['app/components/common/Tappable.jsx'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          name: 'react-native',
          importNames: ['Pressable', 'TouchableOpacity'],
          message: 'Use Tappable, which guards against a second tap.',
        },
      ],
    },
  },
  {
    files: ['app/stores/**'],
    ignores: ['**/*.test.*'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            { regex: '^(expo|react-native$|@react-native)', message: 'Go through device/.' },
          ],
        },
      ],
    },
  },
  {
    files: ['app/stores/*/sync/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(react|expo|@react|zustand$)',
              message: 'Plain Node must be able to run sync/.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['app/**/*.test.jsx', 'app/testing/**'],
    languageOptions: { globals: globals.jest },
    rules: { 'import/no-restricted-paths': 'off' },
  },
]);
