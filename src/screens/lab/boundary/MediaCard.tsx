import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PillButton } from '../../../component/controls/PillButton';
import { Card } from '../../../component/layout/Card';
import { Columns } from '../../../component/layout/Columns';
import { AppText } from '../../../component/text/AppText';
import { SPACING } from '../../../component/theme/tokens';
import { useAppDispatch } from '../../../store/hooks';
import { boundaryOptionsChanged, mediaSwapped } from '../../../store/inputs/boundarySlice';
import { MediumPicker } from '../../shared/materialList/MediumPicker';
import type { BoundaryDraftProps } from './useBoundaryDraft';

interface MediaCardProps extends BoundaryDraftProps {
  /** Shown under the pickers. */
  children: ReactNode;
}

export function MediaCard({ draft, children }: MediaCardProps): ReactElement {
  const dispatch = useAppDispatch();
  const { topMedium, bottomMedium, options } = draft.committedValues;
  const { hideAnswers } = options;
  // The button stays after its first use, so that the next prediction also takes one tap.
  const [hasToggledAnswers, setHasToggledAnswers] = useState(false);

  function toggleAnswers(): void {
    setHasToggledAnswers(true);
    dispatch(boundaryOptionsChanged({ hideAnswers: !hideAnswers }));
  }

  return (
    <Card padding="rows" style={styles.card}>
      <View style={styles.header}>
        {hideAnswers || hasToggledAnswers ? (
          <PillButton
            variant="link"
            icon={hideAnswers ? 'eye-outline' : 'eye-off-outline'}
            label={hideAnswers ? 'Reveal answers' : 'Hide answers'}
            onPress={toggleAnswers}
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
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: SPACING.sm },
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  title: { paddingHorizontal: SPACING.xs },
  pickers: { marginBottom: SPACING.sm },
});
