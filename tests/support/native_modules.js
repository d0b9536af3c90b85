jest.mock('expo-sqlite', () => require('./sqlite_on_sql_js'));
jest.mock('expo-sqlite/localStorage/install', () => {
    globalThis.localStorage = require('./sqlite_on_sql_js').localStorage;
});
jest.mock('expo-crypto', () => ({
    getRandomValues: jest.fn(require('./samples').seededValues(1)),
    randomUUID: require('node:crypto').randomUUID,
}));
jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock('expo-font', () => ({ useFonts: () => [true, null] }));
jest.mock('expo-splash-screen', () => ({ hideAsync: jest.fn() }));
jest.mock('expo-system-ui', () => ({ setBackgroundColorAsync: jest.fn(async () => {}) }));
jest.mock(
    'react-native-safe-area-context',
    () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-vector-icons/material-design-icons', () => () => null);
