import { Children, type ReactElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Card } from './Card';
import { Divider } from './Divider';

/** Stacks `children` with a divider between each two. */
export function RowList({ children }: { children: ReactNode }): ReactElement {
  return (
    <View>
      {Children.map(Children.toArray(children), (row, index) => (
        <>
          {index > 0 && <Divider />}
          {row}
        </>
      ))}
    </View>
  );
}

interface RowCardProps {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function RowCard({ style, children }: RowCardProps): ReactElement {
  return (
    <Card padding="rows" style={style}>
      <RowList>{children}</RowList>
    </Card>
  );
}
