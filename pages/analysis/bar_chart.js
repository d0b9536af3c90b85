import { View } from 'react-native';
import Svg, { Line, Rect, Text as SvgText } from 'react-native-svg';

import { FONTS, usePalette } from '../../theme';

const HEIGHT = 170;
const TOP = 20;
const BASE = HEIGHT - 18;

/**
 * A bar for each `{ label, value, reference }`. A reference is a hollow bar beside the filled one,
 * so the two differ by more than colour. `description` is what a screen reader gets.
 */
export function BarChart({ bars, formatValue, description }) {
    const { accent, text, muted, rule } = usePalette();
    const highest = Math.max(...bars.flatMap(({ value, reference }) => [value, reference]));
    const heightOf = (value) => (value === 0 ? 0 : Math.max(1, ((BASE - TOP) * value) / highest));
    // In percent of the width, so the chart needs no measuring.
    const across = (slots) => `${(100 * slots) / bars.length}%`;
    const barAt = (start, width, value) => ({
        x: across(start),
        width: across(width),
        y: BASE - heightOf(value),
        height: heightOf(value),
    });
    const type = { fill: muted, fontFamily: FONTS.regular, fontSize: 11 };

    return (
        <View accessible role="img" aria-label={description}>
            <Svg width="100%" height={HEIGHT}>
                <SvgText x={0} y={TOP - 7} {...type}>
                    {formatValue(highest)}
                </SvgText>
                {[TOP, BASE].map((y) => (
                    <Line key={y} x1={0} x2="100%" y1={y} y2={y} stroke={rule} />
                ))}
                {bars.flatMap(({ label, value, reference }, slot) => [
                    <Rect key={`bar ${label}`} {...barAt(slot + 0.1, 0.45, value)} fill={accent} />,
                    <Rect
                        key={`reference ${label}`}
                        {...barAt(slot + 0.6, 0.25, reference)}
                        fill="none"
                        stroke={muted}
                    />,
                    <SvgText
                        key={`label ${label}`}
                        x={across(slot + 0.5)}
                        y={HEIGHT - 4}
                        textAnchor="middle"
                        {...type}
                        fontSize={10}
                        fill={text}
                    >
                        {label}
                    </SvgText>,
                ])}
            </Svg>
        </View>
    );
}
