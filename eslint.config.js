const expo = require('eslint-config-expo/flat');
const globals = require('globals');

const layers = (...names) => names.map((name) => `**/${name}/**`);

/** Imports run one way: pages, components, state, then storage and core. */
const forbidImports = (files, patterns) => ({
    files,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
});

module.exports = [
    { ignores: ['dist/', '.expo/', '.corpora/', 'android/', 'ios/', 'test-results/'] },
    ...expo,
    {
        rules: {
            'no-restricted-properties': [
                'error',
                {
                    object: 'Math',
                    property: 'random',
                    message: 'Keys come from expo-crypto, and tests are seeded.',
                },
            ],
        },
    },
    forbidImports(
        ['core/**'],
        [
            { regex: '^[^.]', message: 'The core is plain JavaScript, and imports no package.' },
            { group: [...layers('pages', 'components', 'state', 'storage'), '**/theme', '**/App'] },
        ],
    ),
    forbidImports(['storage/**'], [{ group: [...layers('pages', 'components', 'state'), '**/theme'] }]),
    forbidImports(['state/**'], [{ group: [...layers('pages', 'components'), '**/theme'] }]),
    forbidImports(['components/**'], [{ group: layers('pages', 'storage') }]),
    forbidImports(['pages/**'], [{ group: layers('storage') }]),
    {
        files: ['App.js', 'components/**', 'pages/**'],
        rules: {
            'no-restricted-syntax': [
                'error',
                {
                    selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]',
                    message: 'Colours live in theme.js.',
                },
                {
                    selector:
                        'JSXOpeningElement:matches([name.name=/^(Pressable|Touchable.*|Button|AppText|Text)$/], [name.property.name="Item"]) > JSXAttribute[name.name="onPress"]:not([value.expression.callee.name="guardTap"])',
                    message:
                        'Use Tappable or ActionButton, or guardTap, so that a double tap does one thing.',
                },
            ],
        },
    },
    {
        files: ['*.config.js', 'scripts/**', 'benchmarks/**', 'tests/**'],
        languageOptions: { globals: globals.node },
    },
    { files: ['tests/**'], languageOptions: { globals: globals.jest } },
];
