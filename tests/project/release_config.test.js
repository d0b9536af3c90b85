import { execFileSync } from 'node:child_process';

function manifestFor(variant) {
    const env = { ...process.env, APP_VARIANT: variant, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
    const json = execFileSync(
        process.execPath,
        [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
        { env },
    );
    return JSON.parse(json)._internal.modResults.android.manifest.manifest;
}

const permissionsOf = (manifest) =>
    manifest['uses-permission']
        .filter(({ $ }) => $['tools:node'] !== 'remove')
        .map(({ $ }) => $['android:name']);

test('a release asks Android for no permission and no cloud backup', () => {
    const manifest = manifestFor('');
    expect(permissionsOf(manifest)).toEqual([]);
    expect(manifest.application[0].$['android:allowBackup']).toBe('false');
});

test('a development build asks only for the network', () => {
    expect(permissionsOf(manifestFor('development'))).toEqual(['android.permission.INTERNET']);
});
