const { readdirSync } = require('node:fs');

const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');

const SOURCE = ['App.tsx', 'index.ts', 'src/**/*.{ts,tsx}'];
const TESTS = ['**/*.test.{ts,tsx}'];

/** A folder of `src` may import from its own row and the rows below it. */
const LAYERS = [
  ['navigation'],
  ['features'],
  ['components'],
  ['context'],
  ['store'],
  ['services'],
  ['db'],
  ['platform'],
  ['domain'],
  ['theme', 'i18n'],
];

/** A feature may import only from the rows below its own, so no two import each other. */
const FEATURES = [
  ['Home', 'Settings'],
  ['Tour'],
  ['Editor', 'Unlock'],
  ['Backup', 'Exports', 'Logbook'],
  ['Vehicles'],
  ['Clients', 'Pro'],
  ['Records'],
  ['Images'],
];

const inSource = (folder) => `./src/${folder}`;

// Read from the disk, so that a feature without a row may import no other.
const featureImports = readdirSync(`${__dirname}/src/features`).map((name) => {
  const row = FEATURES.findIndex((names) => names.includes(name));
  return {
    target: inSource(`features/${name}`),
    from: inSource('features'),
    except: [name, ...(row < 0 ? [] : FEATURES.slice(row + 1).flat())],
    message: 'A feature imports only from those below it in eslint.config.js.',
  };
});

const upwardImports = LAYERS.slice(1).map((row, index) => ({
  target: row.map(inSource),
  from: LAYERS.slice(0, index + 1)
    .flat()
    .map(inSource),
  message: `Imports run down this list, never up: ${LAYERS.flat().join(', ')}.`,
}));

const lacking = (instead) => `Hermes, the phones' JavaScript engine, lacks this. ${instead}`;

const hermesProperties = [
  { property: 'toSorted', message: lacking('Sort a copy.') },
  { property: 'formatToParts', message: lacking('Use format().') },
  { object: 'Intl', property: 'RelativeTimeFormat', message: lacking('Use date-fns.') },
];

const hermesSyntax = [
  {
    selector: "ObjectExpression > Property[key.name='timeZone'][value.value!='UTC']",
    message: lacking('Use UTC offsets, not named time zones.'),
  },
];

const hermesImports = [{ name: '@date-fns/tz', message: lacking('Use UTC offsets.') }];

// Short forms count only as a whole string, so that text such as "Order #123" stays allowed.
const HEX_COLOUR = String.raw`/^#[\da-f]{3,4}$|(^|[^&\w])#([\da-f]{6}|[\da-f]{8})\b|[:\x5b]\s*#[\da-f]{3}\b/i`;

const colourLiterals = [
  `Literal[value=${HEX_COLOUR}]`,
  `TemplateElement[value.raw=${HEX_COLOUR}]`,
].map((selector) => ({ selector, message: 'Take colours from src/theme/tokens.ts.' }));

const strayText = {
  selector:
    "JSXElement[openingElement.name.name!='Txt'] > JSXExpressionContainer > Literal[value=' '], JSXFragment > JSXExpressionContainer > Literal[value=' ']",
  message: 'A phone takes text only inside Txt.',
};

const restrictImports = (...patterns) => ({
  '@typescript-eslint/no-restricted-imports': ['error', { paths: hermesImports, patterns }],
});

module.exports = defineConfig([
  globalIgnores([
    '.expo/',
    'android/',
    'ios/',
    'coverage/',
    'dist/',
    'dist-e2e/',
    'playwright-report/',
    'test-results/',
  ]),
  expo,
  {
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    settings: { 'import/resolver': { typescript: true } },
  },
  {
    files: ['**/*.{js,mjs,cjs}'],
    languageOptions: { globals: { __dirname: 'readonly', Buffer: 'readonly' } },
  },
  {
    files: ['test/**/*.js'],
    languageOptions: { globals: { jest: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/ban-ts-comment': 'error',
      // TypeScript and the bundler check these, and far more quickly.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: SOURCE,
    ignores: TESTS,
    rules: {
      'import/no-restricted-paths': [
        'error',
        { basePath: __dirname, zones: [...upwardImports, ...featureImports] },
      ],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'no-restricted-properties': ['error', ...hermesProperties],
      'no-restricted-syntax': ['error', ...hermesSyntax, ...colourLiterals, strayText],
      ...restrictImports(),
    },
  },
  {
    files: ['src/theme/**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: { 'no-restricted-syntax': ['error', ...hermesSyntax] },
  },
  {
    // Browser twins never run on Hermes.
    files: ['src/**/*.web.{ts,tsx}'],
    rules: { 'no-restricted-properties': 'off' },
  },
  {
    files: ['src/domain/**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: restrictImports({
      regex: '^(@?react|@?expo|@?redux|drizzle|nativewind|formik|@journeyapps/)',
      message: 'The domain is pure: no React, Expo, Redux or SQL.',
    }),
  },
  {
    files: ['src/{features,components}/**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: restrictImports({
      regex: String.raw`^(@/|(\.\./)+)(services|db)(/|$)`,
      allowTypeImports: true,
      message: 'Screens reach data through the store.',
    }),
  },
]);
