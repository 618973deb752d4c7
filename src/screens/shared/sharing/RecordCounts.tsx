import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWindowLayout } from '../../../component/hooks/useWindowLayout';
import { Card } from '../../../component/layout/Card';
import { Statistic } from '../../../component/text/Statistic';
import { SPACING } from '../../../component/theme/tokens';
import type { SharedRecords } from '../../../types/sharing';
import { LIST_COLLECTIONS } from '../../../utils/records/collections';
import { listCollectionNames } from '../../../utils/sharing/sharedRecords';
import { capitalizeFirstLetter } from '../../../utils/text/text';

/** The number of records in each collection of `records`. */
export function RecordCounts({ records }: { records: SharedRecords }): ReactElement {
  const { isWide, hasLargeText } = useWindowLayout();
  const columnCount = (isWide ? 4 : 2) / (hasLargeText ? 2 : 1);
  return (
    <Card style={styles.grid}>
      {listCollectionNames(records).map(name => (
        <View key={name} style={{ width: `${100 / columnCount}%` }}>
          <Statistic
            label={capitalizeFirstLetter(`${LIST_COLLECTIONS[name].recordLabel}s`)}
            value={String(records[name]?.length)}
          />
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 0,
    rowGap: SPACING.md,
    padding: SPACING.lg,
  },
});
