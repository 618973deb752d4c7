import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SliderField } from '../../component/controls/SliderField';
import { useThrottledDraftValues } from '../../component/hooks/useDraft';
import { SPACING } from '../../component/theme/tokens';
import { validateIndex } from '../../utils/forms/numberRules';
import { createIndexMedium } from '../../utils/materials/media';
import { formatIndex, formatInputAngle } from '../../utils/text/formatting';
import {
  APEX_RANGE,
  INDEX_SLIDER_RANGE,
  validateApex,
  validateEntry,
} from '../../utils/simulations/prism/prismControls';
import { useEntrySlider } from './useEntrySlider';
import type { PrismDraftProps } from './usePrismDraft';

export function PrismControls({ draft }: PrismDraftProps): ReactElement {
  const inputs = useThrottledDraftValues(draft);
  const entrySlider = useEntrySlider(draft);

  /** A typed index clears the material, which the earlier index alone would not restore. */
  function createMediumUndo(): () => void {
    const { medium } = inputs;
    return () => draft.commitChanges({ medium });
  }

  return (
    <View style={styles.fields}>
      <SliderField
        layout="inline"
        label="Index"
        value={inputs.medium.refractiveIndex}
        valueText={formatIndex(inputs.medium.refractiveIndex)}
        range={INDEX_SLIDER_RANGE}
        unit=""
        rule={validateIndex}
        createUndo={createMediumUndo}
        testID="prism-index"
        onPreview={value => draft.previewChanges({ medium: createIndexMedium(value) })}
        onCommit={value => draft.commitChanges({ medium: createIndexMedium(value) })}
      />
      <SliderField
        layout="inline"
        label="Apex angle"
        value={inputs.apexDeg}
        valueText={formatInputAngle(inputs.apexDeg, 0)}
        range={APEX_RANGE}
        unit="°"
        rule={validateApex}
        testID="prism-apex"
        onPreview={apexDeg => draft.previewChanges({ apexDeg })}
        onCommit={apexDeg => draft.commitChanges({ apexDeg })}
      />
      <SliderField
        {...entrySlider}
        layout="inline"
        unit="°"
        rule={validateEntry}
        testID="prism-entry"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // Each field's touch target already has space above and below what it draws.
  fields: { marginVertical: -SPACING.xs },
});
