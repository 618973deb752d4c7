import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '../../component/controls/Button';
import { useWindowLayout } from '../../component/hooks/useWindowLayout';
import { Columns } from '../../component/layout/Columns';
import { Sheet } from '../../component/overlays/Sheet';
import { AppText, TEXT_VARIANTS } from '../../component/text/AppText';
import { FONTS, SPACING } from '../../component/theme/tokens';
import { useAppStore } from '../../store/hooks';
import { selectSettings } from '../../store/records/settingsSlice';
import { SPECTRUM_ARTWORK } from '../../utils/lessons/facts/artwork';
import { preventUnitBreaks } from '../../utils/text/text';
import { ArtworkThumbnail } from '../shared/ArtworkThumbnail';
import { useLaunchFact } from './useLaunchFact';

const MAX_ARTWORK_HEIGHT = 240;

function FactSheet(): ReactElement {
  const { isWide } = useWindowLayout();
  const artworkHeight = Math.min(MAX_ARTWORK_HEIGHT, Math.round(useWindowDimensions().height / 4));
  const [isVisible, setIsVisible] = useState(true);
  const { fact, showNextFact } = useLaunchFact();
  // Reserves the lines of the longest fact, so that the sheet keeps its height between facts.
  const minHeight = (isWide ? 3 : 5) * TEXT_VARIANTS.title.lineHeight;

  function closeSheet(): void {
    setIsVisible(false);
  }

  return (
    <Sheet
      isVisible={isVisible}
      onClose={closeSheet}
      footer={
        <Columns>
          <Button label="Next fact" variant="secondary" onPress={showNextFact} />
          <Button label="Close" testID="fact-close" onPress={closeSheet} />
        </Columns>
      }
    >
      <ArtworkThumbnail artwork={SPECTRUM_ARTWORK} height={artworkHeight} isRounded={false} />
      <View style={styles.content}>
        <AppText variant="footnoteStrong" color="accentText" role="heading">
          Did you know?
        </AppText>
        <AppText variant="title" testID="fact-text" style={[styles.fact, { minHeight }]}>
          {preventUnitBreaks(fact.text)}
        </AppText>
      </View>
    </Sheet>
  );
}

/** Mount it once per cold start. A later change of the setting applies to the next one. */
export function LaunchFactSheet(): ReactElement | null {
  const store = useAppStore();
  const [isEnabled] = useState(() => selectSettings(store.getState()).showLaunchFact);
  return isEnabled ? <FactSheet /> : null;
}

const styles = StyleSheet.create({
  content: {
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.lg,
  },
  fact: { fontFamily: FONTS.serif },
});
