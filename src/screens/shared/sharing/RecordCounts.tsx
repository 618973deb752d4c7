import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Card } from '../../../component/layout/Card';
import { Statistic } from '../../../component/text/Statistic';
import { SPACING } from '../../../component/theme/tokens';
import type { SharedRecords } from '../../../types/sharing';
import { LIST_COLLECTIONS } from '../../../utils/records/collections';
import { listCollectionNames } from '../../../utils/sharing/sharedRecords';
import { capitalizeFirstLetter } from '../../../utils/text/text';

/** Fits the longest label, and three columns on a phone. */
const COLUMN_WIDTH = 112;

/** The number of records in each collection of `records`. */
export function RecordCounts({ records }: { records: SharedRecords }): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <Card style={styles.grid}>
      {listCollectionNames(records).map(name => (
        <View key={name} style={{ width: COLUMN_WIDTH * fontScale }}>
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
  },
});
