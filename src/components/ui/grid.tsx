import { chunk, range } from 'es-toolkit';
import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';

interface GridProps {
  columnCount: number;
  gap?: number;
  children: ReactNode;
}

/** Lays out children in rows of columnCount equally wide cells. */
export function Grid({ columnCount, gap = spacing.sm, children }: GridProps) {
  return (
    <View style={{ gap }}>
      {chunk(Children.toArray(children), columnCount).map((cells, rowIndex) => (
        <View key={rowIndex} style={[styles.row, { gap }]}>
          {range(columnCount).map((columnIndex) => (
            <View key={columnIndex} style={styles.cell}>
              {cells[columnIndex]}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' }, cell: { flex: 1 } });
