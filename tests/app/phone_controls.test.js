// What a phone needs of the shared controls, and a browser cannot show.
import { fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Dimensions, Platform, ScrollView, StyleSheet, Text } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { Choice, optionsFrom } from '../../components/choice';
import { Pager } from '../../components/pager';
import { Spinner } from '../../components/spinner';
import { BarRows } from '../../pages/analysis/bar_rows';
import { THEMES } from '../../theme';
import { field, freshInstallForEachTest, launch, press, type, wait } from '../support/app_driver';

const say = AccessibilityInfo.announceForAccessibility;
const wrapper = ({ children }) => <PaperProvider theme={THEMES.light.paper}>{children}</PaperProvider>;

freshInstallForEachTest();
beforeEach(() => say.mockClear());

test('a pager says the page that it turns to, and not its first', () => {
    const pagerAt = (index) => (
        <Pager index={index} count={3} names={['Earlier', 'Later']}>
            <Text>Page</Text> {index + 1}
        </Pager>
    );
    render(pagerAt(0), { wrapper });
    screen.rerender(pagerAt(1));
    expect(say.mock.calls).toEqual([['Page 2']]);
});

test('the calculator says its result', async () => {
    await launch();
    await press('tab', 'Tools');
    await type('a', '20');
    await type('b', '6');
    expect(say.mock.calls).toEqual([['Result: 0']]);
});

test('a spinner has its name on a view that a screen reader stops at', () => {
    render(<Spinner label="Solving" />, { wrapper });
    expect(screen.getByRole('progressbar', { name: 'Solving' }).props.accessible).toBe(true);
});

test('a message is typed on a keyboard that changes no punctuation', async () => {
    await launch();
    expect(field('Input').props.keyboardType).toBe(Platform.select({ ios: 'ascii-capable' }));
});

test('a tap selects the number of a stepper, and then lets go of the selection', async () => {
    await launch();
    await type('Shift', '12');
    fireEvent(field('Shift'), 'focus');
    expect(field('Shift').props.selection).toEqual({ start: 0, end: 2 });
    await wait();
    expect(field('Shift').props.selection).toBeUndefined();
});

test('nothing around a dialog or in it takes the first tap to close the keyboard', async () => {
    await launch();
    await press('button', /^Cipher: /);
    const scrollersAround = (node) =>
        node ? [...(node.type === ScrollView ? [node] : []), ...scrollersAround(node.parent)] : [];
    const scrollers = scrollersAround(screen.getByRole('radio', { name: 'Enigma' }));
    expect(scrollers.map(({ props }) => props.keyboardShouldPersistTaps)).toEqual(['handled']);
});

test('rows of bars line up their figures without a width that large text could outgrow', () => {
    const bars = [
        { label: '9', value: 100 },
        { label: '10', value: 7 },
    ];
    render(<BarRows bars={bars} formatValue={String} />, { wrapper });
    const figures = screen.getAllByText(/\d/).map(({ props }) => props);
    expect(figures.map(({ children }) => children.length)).toEqual([2, 3, 2, 3]);
    expect(figures.filter(({ style }) => 'width' in StyleSheet.flatten(style))).toEqual([]);
});

test('a choice gives up columns before large text would break a word', () => {
    const options = optionsFrom({ a: 'Letters', b: 'Words', c: 'Coincidence' });
    render(<Choice label="Section" options={options} perRow={3} />, { wrapper });
    function columnsIn(width) {
        const group = screen.getByLabelText('Section');
        fireEvent(group, 'layout', { nativeEvent: { layout: { width } } });
        return Math.round(100 / parseFloat(StyleSheet.flatten(group.children[0].props.style).width));
    }
    expect(Dimensions.get('window').fontScale).toBe(2);
    expect([900, 400, 370, 0].map(columnsIn)).toEqual([3, 2, 1, 1]);
});
