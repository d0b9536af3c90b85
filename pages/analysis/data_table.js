import { View } from 'react-native';

import { AppText } from '../../components/app_text';
import { themedStyles } from '../../theme';

/** Rows of text cells. The first cell names its row; the rest are figures, set to the right. */
export function DataTable({ label, headers, rows }) {
    const styles = useStyles();
    const cellStyle = (column) => (column === 0 ? styles.name : styles.figure);
    return (
        <View role="table" aria-label={label}>
            <View role="row" style={styles.row}>
                {headers.map((header, column) => (
                    <AppText key={header} role="columnheader" kind="hint" style={cellStyle(column)}>
                        {header}
                    </AppText>
                ))}
            </View>
            {rows.map((cells, place) => (
                <View key={place} accessible role="row" style={[styles.row, styles.ruled]}>
                    {cells.map((cell, column) => (
                        <AppText
                            key={column}
                            role="cell"
                            kind="data"
                            numberOfLines={2}
                            style={cellStyle(column)}
                        >
                            {cell}
                        </AppText>
                    ))}
                </View>
            ))}
        </View>
    );
}

const useStyles = themedStyles((palette) => ({
    row: { flexDirection: 'row', paddingVertical: 4, gap: 4 },
    ruled: { borderTopWidth: 1, borderTopColor: palette.rule },
    // A browser would let a long word widen its cell.
    name: { flex: 1.3, minWidth: 0 },
    figure: { flex: 1, textAlign: 'right' },
}));
