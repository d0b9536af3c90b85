import clamp from 'lodash/clamp';
import { View } from 'react-native';
import Svg, { Circle, Line, Text as SvgText } from 'react-native-svg';

import { formatDecimal } from '../../components/format';
import { TYPICAL } from '../../core/fitness/explain';
import { ENGLISH_THRESHOLD, FLOOR } from '../../core/fitness/scorer';
import { FONTS, usePalette } from '../../theme';

const HIGHEST = -3;
const TRACK = 26;

const across = (score) => `${4 + (92 * (clamp(score, FLOOR, HIGHEST) - FLOOR)) / (HIGHEST - FLOOR)}%`;

const MARKS = [
    { name: 'Random letters', score: TYPICAL.random, anchor: 'middle' },
    { name: 'Boundary', score: ENGLISH_THRESHOLD, anchor: 'end' },
    { name: 'English', score: TYPICAL.english, anchor: 'middle' },
];

/** Places a score per quadgram between random letters and English. */
export function FitnessScale({ score }) {
    const { accent, text, muted, outline, card } = usePalette();
    const landmarks = MARKS.map((mark) => `${mark.name} ${formatDecimal(mark.score, 1)}`).join(', ');
    const type = { fontFamily: FONTS.regular, fontSize: 12, fill: muted };
    const track = { y1: TRACK, y2: TRACK, strokeWidth: 6, strokeLinecap: 'round' };
    return (
        <View
            accessible
            role="img"
            aria-label={`This text scores ${formatDecimal(score, 2)} per quadgram. ${landmarks}.`}
        >
            <Svg width="100%" height={76}>
                <Line x1={across(FLOOR)} x2={across(ENGLISH_THRESHOLD)} stroke={outline} {...track} />
                <Line x1={across(ENGLISH_THRESHOLD)} x2={across(HIGHEST)} stroke={accent} {...track} />
                {MARKS.flatMap(({ name, score: at, anchor }) => [
                    <Line
                        key={`tick ${name}`}
                        x1={across(at)}
                        x2={across(at)}
                        y1={TRACK}
                        y2={42}
                        stroke={muted}
                    />,
                    <SvgText key={name} x={across(at)} y={56} textAnchor={anchor} {...type}>
                        {name}
                    </SvgText>,
                    <SvgText key={`score ${name}`} x={across(at)} y={72} textAnchor={anchor} {...type}>
                        {formatDecimal(at, 1)}
                    </SvgText>,
                ])}
                <Circle cx={across(score)} cy={TRACK} r={9} fill={text} stroke={card} strokeWidth={3} />
                <SvgText
                    x={across(clamp(score, FLOOR + 0.7, HIGHEST - 0.7))}
                    y={11}
                    textAnchor="middle"
                    {...type}
                    fontFamily={FONTS.bold}
                    fill={text}
                >
                    This text
                </SvgText>
            </Svg>
        </View>
    );
}
