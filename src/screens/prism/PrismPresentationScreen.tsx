import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Slider } from '../../component/controls/Slider';
import { useWindowLayout } from '../../component/hooks/useWindowLayout';
import { PresentationLayout } from '../../component/layout/PresentationLayout';
import { AppText } from '../../component/text/AppText';
import { ColorDot } from '../../component/text/ColorDot';
import { SPACING } from '../../component/theme/tokens';
import { formatRayOutcome } from '../../utils/prism/prismReadout';
import type { RootScreenProps } from '../navigation/useAppNavigation';
import { PrismCanvas } from './PrismCanvas';
import { useEntrySlider } from './useEntrySlider';
import { usePrismAnnouncement } from './usePrismAnnouncement';
import { usePrismDraft, type PrismDraftProps } from './usePrismDraft';
import { useTracedPrism } from './useTracedPrism';

function EntrySlider({ draft }: PrismDraftProps): ReactElement {
  return <Slider {...useEntrySlider(draft)} testID="presentation-slider" />;
}

/** Like the canvas's labels, this text has a fixed size, so the canvas keeps its own. */
function Deviations({ draft }: PrismDraftProps): ReactElement {
  const { spectrum, precision } = useTracedPrism(draft);
  const { isWide } = useWindowLayout();
  return (
    <View style={[styles.deviations, isWide && styles.row]}>
      {[spectrum.red, spectrum.violet].map(ray => (
        <View key={ray.line.name} style={styles.deviation}>
          <ColorDot color={ray.line.color} />
          <AppText variant="numberLarge" allowFontScaling={false} numberOfLines={1}>
            {formatRayOutcome(ray, precision)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

export function PrismPresentationScreen({
  navigation,
}: RootScreenProps<'PrismPresentation'>): ReactElement {
  const draft = usePrismDraft();
  usePrismAnnouncement(draft.committedValues);
  return (
    <PresentationLayout
      canvas={
        <>
          <PrismCanvas draft={draft} variant="presentation" />
          <Deviations draft={draft} />
        </>
      }
      slider={<EntrySlider draft={draft} />}
      onClose={navigation.goBack}
    />
  );
}

const styles = StyleSheet.create({
  deviations: { columnGap: SPACING.xl, paddingHorizontal: SPACING.xl, paddingTop: SPACING.xs },
  row: { flexDirection: 'row' },
  deviation: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
