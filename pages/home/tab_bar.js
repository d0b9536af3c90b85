import { View } from 'react-native';

import { AppText } from '../../components/app_text';
import { Icon } from '../../components/icon';
import { Tappable } from '../../components/tappable';
import { BAR_TEXT_SCALE, CARD_RADIUS, themedStyles, usePalette } from '../../theme';

export function TabBar({ tabs, current, onChoose }) {
    const styles = useStyles();
    const palette = usePalette();
    return (
        <View role="tablist" style={styles.bar}>
            {tabs.map(({ id, label, icon }) => {
                const tone = id === current ? 'accent' : 'muted';
                return (
                    <Tappable
                        key={id}
                        role="tab"
                        aria-label={label}
                        aria-selected={id === current}
                        onPress={() => onChoose(id)}
                        style={[styles.tab, id === current && styles.current]}
                    >
                        <Icon name={icon} color={palette[tone]} />
                        <AppText
                            kind="caption"
                            tone={tone}
                            numberOfLines={1}
                            maxFontSizeMultiplier={BAR_TEXT_SCALE}
                        >
                            {label}
                        </AppText>
                    </Tappable>
                );
            })}
        </View>
    );
}

const useStyles = themedStyles((palette) => ({
    bar: { flex: 1, flexDirection: 'row', justifyContent: 'center', gap: 4 },
    tab: {
        flexGrow: 1,
        flexShrink: 1,
        flexBasis: 48,
        maxWidth: 88,
        alignItems: 'center',
        paddingVertical: 6,
        borderRadius: CARD_RADIUS,
    },
    current: { backgroundColor: palette.card },
}));
