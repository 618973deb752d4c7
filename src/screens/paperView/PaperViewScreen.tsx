import { usePreventRemove } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { CANVAS_PALETTES } from '../../component/canvas/palettes';
import { Button } from '../../component/controls/Button';
import { Touchable } from '../../component/controls/Touchable';
import { useWindowLayout } from '../../component/hooks/useWindowLayout';
import { Screen } from '../../component/layout/Screen';
import { AppText } from '../../component/text/AppText';
import { READABLE_WIDTH_STYLE, SPACING } from '../../component/theme/tokens';
import { useAppSelector } from '../../store/hooks';
import { selectPrecision } from '../../store/records/settingsSlice';
import { AnswerModeControl } from '../shared/simulation/AnswerModeControl';
import type { RootScreenProps } from '../shared/useAppNavigation';
import { createPaperContent, getInitialAnswerMode } from './paperContent';
import { PaperFigure } from './PaperFigure';

export function PaperViewScreen({
  route: { params: subject },
  navigation,
}: RootScreenProps<'PaperView'>): ReactElement {
  const { isShort } = useWindowLayout();
  const [answerMode, setAnswerMode] = useState(getInitialAnswerMode(subject));
  const [hidesControls, setHidesControls] = useState(false);
  const content = createPaperContent(subject, answerMode, useAppSelector(selectPrecision));
  usePreventRemove(hidesControls, () => setHidesControls(false));

  if (hidesControls) {
    return (
      <SafeAreaView style={styles.paper}>
        <PaperFigure content={content} hasFrame={false} />
        <Touchable
          aria-label="Show controls"
          onPress={() => setHidesControls(false)}
          style={StyleSheet.absoluteFill}
        />
      </SafeAreaView>
    );
  }
  return (
    <Screen title="Paper view" onBack={navigation.goBack}>
      <View style={[styles.body, isShort && styles.sideBySide]}>
        <PaperFigure content={content} hasFrame />
        <ScrollView
          alwaysBounceVertical={false}
          style={isShort ? styles.sidePanel : styles.bottomPanel}
          contentContainerStyle={styles.controls}
        >
          <AnswerModeControl value={answerMode} onChange={setAnswerMode} />
          <AppText variant="footnote" color="textMuted" style={styles.hint}>
            Hide the controls, then take a screenshot for your worksheet or slide. A tap brings them
            back.
          </AppText>
          <Button label="Hide controls" onPress={() => setHidesControls(true)} />
        </ScrollView>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  paper: { flex: 1, backgroundColor: CANVAS_PALETTES.paper.background },
  body: { flex: 1 },
  sideBySide: { flexDirection: 'row' },
  sidePanel: { flexGrow: 0, width: 340, maxWidth: '52%' },
  bottomPanel: { flexGrow: 0, maxHeight: '50%' },
  controls: {
    ...READABLE_WIDTH_STYLE,
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.lg,
    paddingHorizontal: SPACING.md,
    paddingBottom: SPACING.lg,
  },
  hint: { textAlign: 'center' },
});
