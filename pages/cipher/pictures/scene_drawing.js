import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Polyline, Rect, Text } from 'react-native-svg';

import { FONTS, usePalette } from '../../../theme';

// The drawing's own units for one cell of the grid.
const CELL = 20;
const ARROW = 4;
const BOX_WIDTH = 14;

const centreOf = (cells) => (cells + 0.5) * CELL;

/** The two barbs at the end of a line that ends level or upright. */
function arrowheadOf(points) {
    const [[fromX, fromY], [x, y]] = points.slice(-2);
    const [dx, dy] = [x - fromX, y - fromY].map((run) => ARROW * Math.sign(run));
    return [
        [x - dx - dy, y - dy - dx],
        [x, y],
        [x - dx + dy, y - dy + dx],
    ];
}

function Stroke({ points, isChosen, hasArrow }) {
    const { accent, outline } = usePalette();
    const drawn = points.map((point) => point.map(centreOf));
    return [drawn, ...(hasArrow ? [arrowheadOf(drawn)] : [])].map((part, i) => (
        <Polyline
            key={i}
            points={part.join(' ')}
            fill="none"
            stroke={isChosen ? accent : outline}
            strokeWidth={1.25}
        />
    ));
}

function looksIn({ text, muted, accent, onAccent, page, outline }, liesOnLines) {
    const letter = { fontFamily: FONTS.mono, fontSize: 15, textAnchor: 'middle' };
    const small = { fontFamily: FONTS.regular, fontSize: 11.5, fill: muted };
    const ground = liesOnLines && { fill: page, size: 14 };
    return {
        item: { type: { ...letter, fill: text }, ground },
        faint: { type: { ...letter, fill: muted }, ground },
        key: { type: { ...letter, fill: accent } },
        chosen: {
            type: { ...letter, fill: onAccent, fontWeight: '700' },
            ground: { fill: accent, size: 19 },
        },
        window: {
            type: { ...letter, fill: text, fontWeight: '700' },
            ground: { fill: page, stroke: outline, size: 23 },
        },
        more: { type: { ...small, textAnchor: 'middle', fontFamily: FONTS.bold, fontSize: 14 } },
        label: { type: { ...small, textAnchor: 'middle' } },
        caption: { type: { ...small, dx: -CELL / 2 } },
    };
}

/** Draws a scene from `core/pictures`, as wide as its place allows. */
export function SceneDrawing({ scene: { rows, cells, lines = [], boxes = [] }, columns }) {
    const palette = usePalette();
    const looks = looksIn(palette, lines.length > 0);
    return (
        <View style={{ aspectRatio: columns / rows }}>
            <Svg
                style={StyleSheet.absoluteFill}
                width="100%"
                height="100%"
                viewBox={`0 0 ${columns * CELL} ${rows * CELL}`}
            >
                {boxes.map(({ x, top, bottom }) => (
                    <Rect
                        key={x}
                        x={centreOf(x) - BOX_WIDTH / 2}
                        y={centreOf(top)}
                        width={BOX_WIDTH}
                        height={(bottom - top) * CELL}
                        rx={4}
                        fill={palette.card}
                        stroke={palette.outline}
                    />
                ))}
                {lines.map((line, i) => (
                    <Stroke key={i} {...line} />
                ))}
                {cells.map((cell, i) => {
                    const { type, ground } = looks[cell.kind];
                    const { size, ...paint } = ground || {};
                    const [x, y] = [cell.x, cell.y].map(centreOf);
                    return (
                        <Fragment key={i}>
                            {ground && (
                                <Rect
                                    x={x - size / 2}
                                    y={y - size / 2}
                                    width={size}
                                    height={size}
                                    rx={5}
                                    {...paint}
                                />
                            )}
                            <Text x={x} y={y + 0.36 * type.fontSize} {...type}>
                                {cell.text}
                            </Text>
                        </Fragment>
                    );
                })}
            </Svg>
        </View>
    );
}
