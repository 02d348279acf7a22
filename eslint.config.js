const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const globals = require('globals');

const TESTS = '**/__tests__/**';
const NOT_IN_HERMES = 'Node and tsc accept this, but Hermes, the engine on the phone, lacks it.';
const PASS_IT_IN = 'Rules are pure: take the time and ids as arguments.';

const missingFromHermes = [
    ...['toSorted', 'toReversed', 'toSpliced'].map((property) => ({ property })),
    ...['isSubsetOf', 'isSupersetOf', 'isDisjointFrom', 'symmetricDifference'].map((property) => ({ property })),
    { object: 'Object', property: 'groupBy' },
    { object: 'Map', property: 'groupBy' },
    { object: 'Array', property: 'fromAsync' },
    ...['Segmenter', 'ListFormat', 'PluralRules', 'RelativeTimeFormat'].map((property) => ({ object: 'Intl', property })),
].map((entry) => ({ ...entry, message: NOT_IN_HERMES }));

const impure = [
    { object: 'Date', property: 'now' },
    { object: 'performance', property: 'now' },
    { object: 'Math', property: 'random' },
].map((entry) => ({ ...entry, message: PASS_IT_IN }));

module.exports = defineConfig([
    globalIgnores(['**/dist', '**/.expo', 'coverage', 'test-results', 'playwright-report', 'packages/*/{android,ios}']),
    expo,
    // Node cannot import every CommonJS package by name.
    { rules: { 'import/no-named-as-default-member': 'off' } },
    {
        files: ['**/*.{ts,tsx}'],
        rules: {
            '@typescript-eslint/no-explicit-any': 'error',
            // tsc checks imports, and these rules take most of the run by parsing every library again.
            'import/namespace': 'off',
            'import/no-named-as-default': 'off',
        },
    },
    { files: ['**/*.{js,mjs}'], languageOptions: { globals: globals.node } },
    { files: [TESTS, '**/jest.setup.js'], languageOptions: { globals: globals.jest } },
    {
        files: ['packages/*/{src,app}/**'],
        ignores: [TESTS, 'packages/api/**'],
        rules: {
            'no-restricted-properties': ['error', ...missingFromHermes],
            'no-restricted-globals': ['error', ...['crypto', 'Iterator'].map((name) => ({ name, message: NOT_IN_HERMES }))],
            'no-restricted-imports': [
                'error',
                { name: 'zod', message: "Import 'zod/v3', which is far smaller." },
                { name: 'date-fns', message: "Import one function, as in 'date-fns/format'." },
                { name: '@expo/vector-icons', message: "Import one set, as in '@expo/vector-icons/MaterialCommunityIcons'." },
                { name: '@expo-google-fonts/space-mono', message: "Import one weight, as in '…/space-mono/700Bold'." },
            ],
        },
    },
    {
        files: ['packages/shared/src/**'],
        ignores: [TESTS],
        rules: {
            'no-restricted-properties': ['error', ...missingFromHermes, ...impure],
            'no-restricted-syntax': [
                'error',
                { selector: "NewExpression[callee.name='Date'][arguments.length=0]", message: PASS_IT_IN },
            ],
        },
    },
]);
