import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PillButton } from '../../../component/controls/PillButton';
import { Card } from '../../../component/layout/Card';
import { Columns } from '../../../component/layout/Columns';
import { AppText } from '../../../component/text/AppText';
import { SPACING } from '../../../component/theme/tokens';
import { useAppDispatch } from '../../../store/hooks';
import { boundaryOptionsChanged, mediaSwapped } from '../../../store/inputs/boundarySlice';
import { MediumPicker } from '../../materials/MediumPicker';
import { BoundaryReadout } from './BoundaryReadout';
import type { BoundaryDraftProps } from './useBoundaryDraft';

export function MediaCard({ draft }: BoundaryDraftProps): ReactElement {
  const dispatch = useAppDispatch();
  const { topMedium, bottomMedium, options } = draft.committedValues;
  return (
    <Card padding="rows" style={styles.card}>
      <View style={styles.header}>
        {options.hideAnswers ? (
          <PillButton
            variant="link"
            icon="eye-outline"
            label="Reveal answers"
            onPress={() => dispatch(boundaryOptionsChanged({ hideAnswers: false }))}
          />
        ) : (
          <AppText variant="footnote" color="textMuted" role="heading" style={styles.title}>
            Media
          </AppText>
        )}
        <PillButton
          variant="link"
          icon="swap-vertical"
          label="Swap media"
          onPress={() => dispatch(mediaSwapped())}
        />
      </View>
      <View style={styles.pickers}>
        <Columns>
          <MediumPicker
            label="Top"
            sheetTitle="Top medium"
            medium={topMedium}
            allowsEnteredIndex
            testID="lab-top-picker"
            onPick={medium => draft.commitChanges({ topMedium: medium })}
          />
          <MediumPicker
            label="Bottom"
            sheetTitle="Bottom medium"
            medium={bottomMedium}
            allowsEnteredIndex
            testID="lab-bottom-picker"
            onPick={medium => draft.commitChanges({ bottomMedium: medium })}
          />
        </Columns>
      </View>
      <BoundaryReadout draft={draft} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: SPACING.sm },
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  title: { paddingHorizontal: SPACING.xs },
  pickers: { marginBottom: SPACING.sm },
});
