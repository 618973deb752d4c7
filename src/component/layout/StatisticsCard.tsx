import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from './Card';

/** A card with a wrapping row of `Statistic` elements. */
export function StatisticsCard({ children }: { children: ReactNode }): ReactElement {
  return <Card style={styles.row}>{children}</Card>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
