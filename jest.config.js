const ES_MODULES = [
    '(jest-)?react-native',
    '@react-native',
    'expo',
    '@expo',
    '@react-navigation',
    'react-error-boundary',
];

const onPhone = (platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/tests/{app,storage}/*.test.js'],
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/tests/support/native_modules.js'],
    transformIgnorePatterns: [`/node_modules/(?!${ES_MODULES.join('|')})`],
});

module.exports = {
    // Generous, since the first screen test also compiles React Native.
    testTimeout: 120000,
    projects: [
        {
            displayName: 'core',
            testMatch: ['<rootDir>/tests/{core,project}/*.test.js'],
            setupFiles: ['<rootDir>/tests/support/seeded_properties.js'],
            // Globals are slow to reach from Jest's sandbox, and the solver reads these in its loops.
            sandboxInjectedGlobals: ['Math', 'Date', 'Infinity'],
        },
        onPhone('ios'),
        onPhone('android'),
    ],
};
