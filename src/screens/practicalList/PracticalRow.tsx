import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../component/controls/IconButton';
import { Touchable } from '../../component/controls/Touchable';
import { AppText } from '../../component/text/AppText';
import { createThemedStyles } from '../../component/theme/createThemedStyles';
import { SPACING } from '../../component/theme/tokens';
import type { Practical } from '../../types/practical';
import { analyzeReadings } from '../../utils/practical/analyzeReadings';
import { formatIndexResult } from '../../utils/practical/resultText';
import { formatCount } from '../../utils/text/text';
import { NotSavedMark, useNotSavedSuffix } from '../shared/storage/NotSavedMark';
import { useRecordDate } from '../shared/useRecordDate';

interface PracticalRowProps {
  practical: Practical;
  onOpen(practicalId: string): void;
  onDelete(practical: Practical): void;
}

export const PracticalRow = memo(function PracticalRow({
  practical,
  onOpen,
  onDelete,
}: PracticalRowProps): ReactElement {
  const { id, name, readings, method, createdAt } = practical;
  const styles = useStyles();
  const date = useRecordDate(createdAt);
  const notSavedSuffix = useNotSavedSuffix('practicals', id);
  const { result } = analyzeReadings(readings, method);
  const resultText = result === null ? 'No result yet' : `n = ${formatIndexResult(result)}`;
  const details = [formatCount(readings.length, 'reading'), date];

  return (
    <View style={styles.row}>
      <Touchable
        aria-label={[name, resultText, ...details].join(', ') + notSavedSuffix}
        onPress={() => onOpen(id)}
        style={styles.content}
      >
        <AppText variant="bodyStrong">{name}</AppText>
        <AppText variant="number" color={result === null ? 'textMuted' : 'refractionAngle'}>
          {resultText}
        </AppText>
        <AppText variant="footnote" color="textMuted">
          {details.join(' · ')}
        </AppText>
        <NotSavedMark collectionName="practicals" recordId={id} />
      </Touchable>
      <IconButton
        icon="trash-can-outline"
        label={`Delete ${name}`}
        color="textMuted"
        onPress={() => onDelete(practical)}
      />
    </View>
  );
});

const useStyles = createThemedStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginLeft: SPACING.xs,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  content: { flex: 1, paddingVertical: SPACING.md },
}));
