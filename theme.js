import { DefaultTheme as NavigationTheme } from '@react-navigation/native';
import memoize from 'lodash/memoize';
import { Platform, StyleSheet } from 'react-native';
import { configureFonts, useTheme } from 'react-native-paper';

// The only colours in the app. Text keeps 4.5:1 on `page` and `card`, and bars and outlines 3:1.
export const PALETTES = {
    light: {
        page: '#FAFAFA',
        card: '#E5E5E5',
        text: '#212121',
        muted: '#575757',
        outline: '#7A7A7A',
        rule: '#CBCBCB',
        accent: '#1362BC',
        onAccent: '#FFFFFF',
        accentWash: '#DCEBFB',
        danger: '#B71C1C',
        dangerFill: '#D32F2F',
        onDangerFill: '#FFFFFF',
        dangerWash: '#FBD0CC',
        caution: '#7A4B00',
        cautionWash: '#FDE9B3',
        scrim: 'rgba(0, 0, 0, 0.55)',
    },
    dark: {
        page: '#0A0A0A',
        card: '#1E1E1E',
        text: '#E0E0E0',
        muted: '#A6A6A6',
        outline: '#737373',
        rule: '#383838',
        accent: '#64B5F6',
        onAccent: '#0A0A0A',
        accentWash: '#12293D',
        danger: '#FF8A80',
        dangerFill: '#D32F2F',
        onDangerFill: '#FFFFFF',
        dangerWash: '#5C1A1A',
        caution: '#FFCC66',
        cautionWash: '#40320D',
        scrim: 'rgba(0, 0, 0, 0.7)',
    },
};

export const FONTS = {
    regular: 'PlusJakartaSans_400Regular',
    bold: 'PlusJakartaSans_600SemiBold',
    mono: Platform.select({
        ios: 'Menlo',
        android: 'monospace',
        web: 'ui-monospace, Menlo, Consolas, monospace',
    }),
};

const sans = (fontFamily, fontSize, lineHeight) => ({ fontFamily, fontSize, lineHeight });

/** The type scale. */
export const TYPE = {
    figure: sans(FONTS.bold, 24, 32),
    title: sans(FONTS.bold, 20, 28),
    heading: sans(FONTS.bold, 16, 22),
    label: sans(FONTS.bold, 14, 20),
    caption: sans(FONTS.bold, 12, 16),
    body: sans(FONTS.regular, 15, 22),
    hint: sans(FONTS.regular, 13, 19),
    cipher: { fontFamily: FONTS.mono, fontSize: 16, lineHeight: 24, letterSpacing: 0.8 },
    // Letter spacing would make each keystroke in a long text a quarter slower in a browser.
    message: { fontFamily: FONTS.mono, fontSize: 16, lineHeight: 24, letterSpacing: 0 },
    data: { fontFamily: FONTS.mono, fontSize: 14, lineHeight: 20 },
    // Small enough that a whole alphabet, or ten plug pairs, fits one line of the narrowest phone.
    longKey: { fontFamily: FONTS.mono, fontSize: 13.5, lineHeight: 20, letterSpacing: 0 },
};

/** The width of a character of the monospace faces, as a share of their size. */
export const MONO_ADVANCE = 0.6021;

export const GAP = 16;
export const PAGE_GAP = 12;
export const CARD_PADDING = 14;
export const SMALL_GAP = 8;
export const CARD_RADIUS = 16;
export const CONTROL_RADIUS = 12;
export const TOUCH_SIZE = 44;

/** What a notice of one line takes from the foot of a page. */
export const NOTICE_ROOM = TOUCH_SIZE + PAGE_GAP;

/** How far large text may grow in the bars whose labels must share one line. */
export const BAR_TEXT_SCALE = 1.3;

/** Centres a screen's content on wide windows. */
export const COLUMN = { width: '100%', maxWidth: 680, alignSelf: 'center' };

// Each weight is a family of its own, so no style may ask for a weight as well.
const font = (fontFamily) => ({ fontFamily, fontWeight: '400' });

function paperTheme(dark, palette) {
    const {
        page,
        card,
        text,
        muted,
        outline,
        rule,
        accent,
        onAccent,
        accentWash,
        danger,
        dangerWash,
        scrim,
    } = palette;
    const accentRoles = ['Primary', 'Secondary', 'Tertiary'].flatMap((role) => [
        [role.toLowerCase(), accent],
        [`on${role}`, onAccent],
        [`${role.toLowerCase()}Container`, accentWash],
        [`on${role}Container`, accent],
    ]);
    const fonts = configureFonts({ config: { ...font(FONTS.regular), letterSpacing: 0 } });
    return {
        dark,
        palette,
        fonts: { ...fonts, labelLarge: { ...fonts.labelLarge, ...font(FONTS.bold) } },
        colors: {
            ...Object.fromEntries(accentRoles),
            background: page,
            onBackground: text,
            surface: card,
            onSurface: text,
            surfaceVariant: card,
            onSurfaceVariant: muted,
            surfaceDisabled: rule,
            onSurfaceDisabled: outline,
            inverseSurface: text,
            inverseOnSurface: page,
            inversePrimary: PALETTES[dark ? 'light' : 'dark'].accent,
            outline,
            outlineVariant: rule,
            error: danger,
            onError: page,
            errorContainer: dangerWash,
            onErrorContainer: text,
            backdrop: scrim,
            scrim,
            shadow: PALETTES.dark.page,
            elevation: {
                level0: 'transparent',
                level1: card,
                level2: page,
                level3: card,
                level4: card,
                level5: card,
            },
        },
    };
}

function navigationTheme(dark, { page, card, text, rule, accent, danger }) {
    const colors = { primary: accent, background: page, card, text, border: rule, notification: danger };
    return { ...NavigationTheme, dark, colors };
}

export const THEMES = {
    light: {
        paper: paperTheme(false, PALETTES.light),
        navigation: navigationTheme(false, PALETTES.light),
    },
    dark: {
        paper: paperTheme(true, PALETTES.dark),
        navigation: navigationTheme(true, PALETTES.dark),
    },
};

export const usePalette = () => useTheme().palette;

/** Makes the hook that gives a file's styles in the present theme. */
export function themedStyles(describe) {
    const stylesFor = memoize((palette) => StyleSheet.create(describe(palette)));
    return function useStyles() {
        return stylesFor(usePalette());
    };
}
