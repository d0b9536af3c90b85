import { Text } from 'react-native';

import { themedStyles, TYPE } from '../theme';

/** All text in the app. `kind` picks the type and `tone` the colour. */
export function AppText({ kind = 'body', tone = kind === 'hint' ? 'muted' : 'text', style, ...props }) {
    const styles = useStyles();
    return <Text style={[styles[kind], styles[tone], style]} {...props} />;
}

const useStyles = themedStyles((palette) => ({
    ...TYPE,
    text: { color: palette.text },
    muted: { color: palette.muted },
    accent: { color: palette.accent },
    onAccent: { color: palette.onAccent },
    danger: { color: palette.danger },
    caution: { color: palette.caution },
}));
