const expo = require('eslint-config-expo/flat')
const { defineConfig, globalIgnores } = require('eslint/config')

const app = ['index.ts', 'App.tsx', 'src/**/*.{ts,tsx}']
const tests = ['**/__tests__/**', 'test/**']

// From the top down. A folder may import from its own layer and from those below it.
const layers = [
  ['screens', 'navigation'],
  ['features'],
  ['components', 'theme'],
  ['quiz', 'questions', 'progress', 'history', 'settings', 'solver'],
  ['lib'],
].map((layer) => layer.map((folder) => `./src/${folder}`))
const [, , primitives, logic] = layers

const zones = [
  ...layers.slice(1).map((target, index) => ({
    target,
    from: layers.slice(0, index + 1).flat(),
    message: 'Imports run one way: screens → features → primitives and logic → lib.',
  })),
  { target: primitives, from: logic, message: 'Primitives know nothing of the product.' },
  {
    target: './src/solver',
    from: '.',
    except: ['./src/solver', './node_modules/fraction.js'],
    message: 'The solver runs alone under Node and Hermes.',
  },
  {
    target: ['./index.ts', './App.tsx', './src'],
    from: ['./dev', './test', './scripts'],
    message: 'Nothing from this folder may reach a release.',
  },
]

const soleImporters = {
  'react-native-svg': 'src/features/iq/TrendChart.tsx',
  'react-native-modal': 'src/components/ui/Dialog.tsx',
}
const confineImports = (allowed) => ({
  'no-restricted-imports': [
    'error',
    ...Object.entries(soleImporters)
      .filter(([name]) => name !== allowed)
      .map(([name, file]) => ({ name, message: `Only ${file} imports it.` })),
    { name: 'date-fns', message: 'Metro does not tree-shake: import date-fns/<function>.' },
    { name: 'firebase/firestore', message: 'Use firebase/firestore/lite.' },
  ],
})

// Tests run on Node and Chromium, which have all of these, so only lint can catch them.
const notOnHermes = 'Hermes, the JavaScript engine on phones, lacks this.'
const hermesGaps = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Iterator' },
  { object: 'Intl', allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'] },
].map((gap) => ({ ...gap, message: notOnHermes }))
const iteratorHelper = {
  selector:
    'MemberExpression[property.name=/^(map|filter|take|drop|flatMap|reduce|toArray|forEach|some|every|find)$/]' +
    ' > CallExpression[callee.property.name=/^(keys|values|entries|matchAll)$/][callee.object.name!="Object"]',
  message: `${notOnHermes} Spread the iterator into an array first.`,
}
const oldHermesGaps = ['at', 'toReversed', 'toSpliced', 'with'].map((property) => ({
  property,
  message: 'Hermes 0.12, on which the solver is checked and timed, lacks this.',
}))

module.exports = defineConfig([
  globalIgnores(['**/.expo', '**/dist', '**/build', 'ios', 'android', 'test-results']),
  expo,
  {
    rules: {
      'no-empty': 'error',
      'prefer-const': 'error',
      // It objects to `fc.assert` and other uses that the libraries' own docs advise.
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: tests,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: app,
    ignores: tests,
    rules: {
      ...confineImports(),
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones }],
      'no-restricted-properties': ['error', ...hermesGaps],
      'no-restricted-syntax': ['error', iteratorHelper],
    },
  },
  {
    files: ['src/solver/**/*.ts'],
    ignores: tests,
    rules: { 'no-restricted-properties': ['error', ...hermesGaps, ...oldHermesGaps] },
  },
  Object.entries(soleImporters).map(([name, file]) => ({
    files: [file],
    rules: confineImports(name),
  })),
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly', __filename: 'readonly' } },
  },
  {
    files: tests,
    // Jest provides its globals, and a mock's factory has to `require` what it returns.
    rules: { 'no-undef': 'off', '@typescript-eslint/no-require-imports': 'off' },
  },
])
