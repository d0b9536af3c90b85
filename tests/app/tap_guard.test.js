import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { coverWindow, TapShield } from '../../components/tap_guard';
import { Tappable } from '../../components/tappable';

const onPress = jest.fn();
const tap = (name, pageX) =>
    fireEvent.press(screen.getByLabelText(name), { nativeEvent: { pageX, pageY: 9 } });
const pause = (ms) => act(() => jest.advanceTimersByTime(ms));

beforeEach(() => {
    jest.useFakeTimers();
    onPress.mockClear();
    render(
        <>
            <Tappable aria-label="once" onPress={onPress} />
            <Tappable aria-label="stepper" repeats onPress={onPress} />
            <TapShield />
        </>,
    );
    // Ends the cover of the last test's tap.
    pause(1000);
});

test.each([
    ['a double tap', 1, 'once', 'once', 110, 200],
    ['a second tap on a stepper that has appeared beneath', 1, 'once', 'stepper', 100, 60],
    ['two quick taps on a stepper', 2, 'stepper', 'stepper', 100, 60],
    ['a quick tap on the next control', 2, 'once', 'stepper', 144, 60],
    ['two taps at leisure', 2, 'once', 'once', 100, 300],
])('%s counts as %i', (_, count, first, second, secondX, ms) => {
    tap(first, 100);
    pause(ms);
    tap(second, secondX);
    expect(onPress).toHaveBeenCalledTimes(count);
});

test('after a tap on a view of the platform, a tap anywhere waits its turn', () => {
    act(coverWindow);
    tap('once', 300);
    expect(onPress).not.toHaveBeenCalled();
    pause(300);
    tap('once', 300);
    expect(onPress).toHaveBeenCalledTimes(1);
});
