import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../component/controls/IconButton';
import { SegmentedControl, type SegmentOption } from '../../component/controls/SegmentedControl';
import { Screen } from '../../component/layout/Screen';
import { READABLE_WIDTH_STYLE, SPACING } from '../../component/theme/tokens';
import { useAppNavigation } from '../shared/useAppNavigation';
import { PracticeSection } from './PracticeSection';
import { FactsSection } from './FactsSection';
import { LessonsSection } from './LessonsSection';

type SectionId = 'lessons' | 'practice' | 'facts';

const SECTION_OPTIONS: readonly SegmentOption<SectionId>[] = [
  { value: 'lessons', label: 'Lessons' },
  { value: 'practice', label: 'Practice' },
  { value: 'facts', label: 'Facts' },
];

export function LearnScreen(): ReactElement {
  const navigation = useAppNavigation();
  const [sectionId, setSectionId] = useState<SectionId>('lessons');
  return (
    <Screen
      title="Learn"
      hasReadableWidth
      actions={
        <IconButton
          icon="cog-outline"
          label="Settings"
          onPress={() => navigation.navigate('Settings')}
        />
      }
    >
      <View style={styles.column}>
        <View style={styles.sectionControl}>
          <SegmentedControl<SectionId>
            label="Section"
            options={SECTION_OPTIONS}
            value={sectionId}
            onChange={setSectionId}
          />
        </View>
        {sectionId === 'lessons' && <LessonsSection onPractice={() => setSectionId('practice')} />}
        {sectionId === 'practice' && <PracticeSection />}
        {sectionId === 'facts' && <FactsSection />}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: { ...READABLE_WIDTH_STYLE, flex: 1 },
  sectionControl: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.md },
});
