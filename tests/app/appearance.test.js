import { act, fireEvent, screen } from '@testing-library/react-native';
import { hideAsync } from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { BackHandler, KeyboardAvoidingView, Platform, useColorScheme } from 'react-native';
import { MD3DarkTheme } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { PALETTES, THEMES } from '../../theme';
import { control, field, freshInstallForEachTest, launch, press, relaunch } from '../support/app_driver';

freshInstallForEachTest();

function luminance(hex) {
    const [r, g, b] = hex.match(/\w\w/g).map((pair) => {
        const value = parseInt(pair, 16) / 255;
        return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
    });
    return 0.2126 * r + 0.7152 * g + 0.0722 * b + 0.05;
}

const contrast = (a, b) => Math.max(luminance(a) / luminance(b), luminance(b) / luminance(a));

test.each(Object.entries(PALETTES))(
    'the %s palette keeps text at 4.5:1 and outlines at 3:1',
    (_, palette) => {
        const pairs = [
            ...['text', 'muted', 'accent', 'danger', 'caution'].flatMap((ink) =>
                ['page', 'card', 'accentWash'].map((ground) => [ink, ground, 4.5]),
            ),
            ['onAccent', 'accent', 4.5],
            ['onDangerFill', 'dangerFill', 4.5],
            ['text', 'dangerWash', 4.5],
            ['text', 'cautionWash', 4.5],
            ['outline', 'card', 3],
        ];
        expect(
            pairs.filter(([ink, ground, least]) => contrast(palette[ink], palette[ground]) < least),
        ).toEqual([]);
    },
);

test('every colour role of Paper has a colour of the app', () =>
    expect(Object.keys(THEMES.dark.paper.colors).sort()).toEqual(Object.keys(MD3DarkTheme.colors).sort()));

test('check 12: every tab is dark, and a dark start never turns light', async () => {
    await launch();
    await press('button', 'Settings');
    await press('radio', 'Dark');
    setBackgroundColorAsync.mockClear();
    hideAsync.mockClear();
    await relaunch();
    expect(setBackgroundColorAsync.mock.calls).toEqual([[PALETTES.dark.page]]);
    expect(hideAsync).toHaveBeenCalledTimes(1);
    for (const [tab, heading] of [
        ['Analysis', 'Text'],
        ['Tools', 'Mod Calculator'],
        ['Saved', 'No saved messages yet'],
        ['Cipher', 'Input'],
    ]) {
        await press('tab', tab);
        expect(screen.getByText(heading)).toHaveStyle({ color: PALETTES.dark.text });
    }
});

test('the default theme follows the system', async () => {
    useColorScheme.mockReturnValue('dark');
    await launch();
    expect(screen.getByText('Input')).toHaveStyle({ color: PALETTES.dark.text });
    useColorScheme.mockReturnValue('light');
});

test('the safe area is measured above the keyboard, so that no bottom inset is left there', async () => {
    await launch();
    const avoiding = screen.UNSAFE_getByType(KeyboardAvoidingView);
    expect(avoiding.findAllByType(SafeAreaProvider)).toEqual(screen.UNSAFE_getAllByType(SafeAreaProvider));
});

test('where the keyboard leaves little room, the bars give theirs to the field', async () => {
    await launch();
    const leaveRoom = (height) =>
        fireEvent(control('button', 'Settings'), 'layout', { nativeEvent: { layout: { height } } });
    leaveRoom(180);
    expect(control('tab', 'Cipher')).toBeOnTheScreen();
    fireEvent(field('Input'), 'focus');
    expect(screen.queryByRole('tab')).toBeNull();
    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
    fireEvent(field('Input'), 'blur');
    expect(control('button', 'Undo')).toBeOnTheScreen();
    leaveRoom(800);
});

if (Platform.OS === 'android') {
    test('the back button leads to Cipher before it leaves the app', async () => {
        const listen = jest.spyOn(BackHandler, 'addEventListener');
        await launch();
        await press('tab', 'Tools');
        await act(async () => expect(listen.mock.lastCall[1]()).toBe(true));
        expect(control('tab', 'Cipher')).toBeSelected();
    });
}
