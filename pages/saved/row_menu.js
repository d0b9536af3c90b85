import { MenuView } from '@react-native-menu/menu';
import { useEffect, useState } from 'react';
import { BackHandler, Platform, StyleSheet, UIManager, View } from 'react-native';
import { Menu } from 'react-native-paper';

import { IconButton } from '../../components/buttons';
import { coverWindow, guardTap } from '../../components/tap_guard';

// The browser and Expo Go have no native menu view.
const hasNativeMenu = () => Platform.OS !== 'web' && UIManager.hasViewManagerConfig('MenuView');

// A row that handles the long press, even by doing nothing, does not also take it for a tap.
const leaveToNativeMenu = () => {};

/**
 * Offers `actions` on a long press of the row, and from a button for those who use no gestures.
 * `children` draws the row, given its `onLongPress`.
 */
export function RowMenu({ label, actions, children }) {
    const [isOpen, setOpen] = useState(false);
    const open = () => setOpen(true);
    const close = () => setOpen(false);
    const button = <IconButton icon="dots-vertical" tone="muted" label={label} onPress={open} />;

    // Paper's menu closes on Android's Back, but passes it on.
    useEffect(() => {
        if (!isOpen || Platform.OS !== 'android') return;
        const listener = BackHandler.addEventListener('hardwareBackPress', () => {
            setOpen(false);
            return true;
        });
        return () => listener.remove();
    }, [isOpen]);

    return (
        <>
            {hasNativeMenu() ? (
                <MenuView
                    testID="native-menu"
                    shouldOpenOnLongPress
                    actions={actions.map(({ title, destructive }) => ({
                        id: title,
                        title,
                        attributes: { destructive },
                    }))}
                    onPressAction={({ nativeEvent }) => {
                        coverWindow();
                        actions.find(({ title }) => title === nativeEvent.event).run();
                    }}
                    style={styles.row}
                >
                    {children(leaveToNativeMenu)}
                </MenuView>
            ) : (
                <View style={styles.row}>{children(open)}</View>
            )}
            {isOpen ? (
                <Menu visible anchor={button} onDismiss={guardTap(close)}>
                    <View role="menu" aria-label={label}>
                        {actions.map(({ title, icon, run }) => (
                            <Menu.Item
                                key={title}
                                title={title}
                                leadingIcon={icon}
                                onPress={guardTap(() => {
                                    close();
                                    run();
                                })}
                            />
                        ))}
                    </View>
                </Menu>
            ) : (
                button
            )}
        </>
    );
}

const styles = StyleSheet.create({
    row: { flex: 1 },
});
