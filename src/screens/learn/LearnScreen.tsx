import { useState, type ReactElement } from 'react';
import { IconButton } from '../../component/controls/IconButton';
import { SegmentedControl, type SegmentOption } from '../../component/controls/SegmentedControl';
import { Screen } from '../../component/layout/Screen';
import { useAppNavigation } from '../shared/useAppNavigation';
import { FactsSection } from './FactsSection';
import { LessonsSection } from './LessonsSection';
import { PracticeSection } from './PracticeSection';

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
      sectionControl={
        <SegmentedControl<SectionId>
          label="Section"
          options={SECTION_OPTIONS}
          value={sectionId}
          onChange={setSectionId}
        />
      }
      actions={
        <IconButton
          icon="cog-outline"
          label="Settings"
          onPress={() => navigation.navigate('Settings')}
        />
      }
    >
      {sectionId === 'lessons' && <LessonsSection onPractice={() => setSectionId('practice')} />}
      {sectionId === 'practice' && <PracticeSection />}
      {sectionId === 'facts' && <FactsSection />}
    </Screen>
  );
}
