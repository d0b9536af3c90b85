import { Text } from 'react-native';

import { FONTS, themedStyles } from '../theme';

/** All text in the app. `kind` picks the type and `tone` the colour. */
export function AppText({ kind = 'body', tone = kind === 'hint' ? 'muted' : 'text', style, ...props }) {
    const styles = useStyles();
    return <Text style={[styles[kind], styles[tone], style]} {...props} />;
}

export const CIPHER_TYPE = { fontFamily: FONTS.mono, fontSize: 16, letterSpacing: 0.8 };

const useStyles = themedStyles((palette) => ({
    title: { fontFamily: FONTS.bold, fontSize: 20, lineHeight: 28 },
    heading: { fontFamily: FONTS.bold, fontSize: 16, lineHeight: 22 },
    label: { fontFamily: FONTS.bold, fontSize: 14, lineHeight: 20 },
    caption: { fontFamily: FONTS.bold, fontSize: 12, lineHeight: 16 },
    body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 22 },
    hint: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 19 },
    figure: { fontFamily: FONTS.bold, fontSize: 24, lineHeight: 32 },
    cipher: { ...CIPHER_TYPE, lineHeight: 24 },
    data: { fontFamily: FONTS.mono, fontSize: 14, lineHeight: 20 },
    text: { color: palette.text },
    muted: { color: palette.muted },
    accent: { color: palette.accent },
    onAccent: { color: palette.onAccent },
    danger: { color: palette.danger },
    caution: { color: palette.caution },
}));
