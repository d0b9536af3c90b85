import { execFileSync } from 'node:child_process';

import { version } from '../../package.json';

function configFor(variant) {
    const env = { ...process.env, APP_VARIANT: variant, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
    const json = execFileSync(
        process.execPath,
        [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
        { env },
    );
    return JSON.parse(json);
}

const manifestOf = (config) => config._internal.modResults.android.manifest.manifest;

const release = configFor('');

const permissionsOf = (manifest) =>
    manifest['uses-permission']
        .filter(({ $ }) => $['tools:node'] !== 'remove')
        .map(({ $ }) => $['android:name']);

test('a release asks Android for no permission and no cloud backup', () => {
    const manifest = manifestOf(release);
    expect(permissionsOf(manifest)).toEqual([]);
    expect(manifest.application[0].$['android:allowBackup']).toBe('false');
});

test('a development build asks only for the network', () => {
    expect(permissionsOf(manifestOf(configFor('development')))).toEqual(['android.permission.INTERNET']);
});

test('iOS gets the scene life cycle, without which a build by Xcode 27 closes at launch', () => {
    const { UISceneConfigurations } = release._internal.modResults.ios.infoPlist.UIApplicationSceneManifest;
    expect(UISceneConfigurations.UIWindowSceneSessionRoleApplication).toMatchObject([
        { UISceneDelegateClassName: 'EXExpoAppSceneDelegate' },
    ]);
});

test('the app and its package have one version', () => {
    expect(release.version).toBe(version);
});
