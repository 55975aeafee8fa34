import { Children, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { RowGroupItem } from './row-group-item';

/** A card of rows with a divider between each two children. */
export function RowGroup({ children }: { children: ReactNode }) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View>
      {rows.map((row, index) => (
        <RowGroupItem key={row.key} isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </RowGroupItem>
      ))}
    </View>
  );
}
