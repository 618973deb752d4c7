import { useState, type ReactElement } from 'react';
import { PillButton } from '../../component/controls/PillButton';
import { SegmentedControl } from '../../component/controls/SegmentedControl';
import { useWindowLayout } from '../../component/hooks/useWindowLayout';
import { Screen } from '../../component/layout/Screen';
import type { RootScreenProps } from '../shared/useAppNavigation';
import { SequencesSection } from './SequencesSection';
import { SetupsSection } from './SetupsSection';

type Section = 'setups' | 'sequences';

const SECTION_OPTIONS = [
  { value: 'setups', label: 'Set-ups' },
  { value: 'sequences', label: 'Sequences' },
] as const;

export function SavedSetupsScreen({ navigation }: RootScreenProps<'SavedSetups'>): ReactElement {
  const { isNarrow, hasLargeText } = useWindowLayout();
  const [section, setSection] = useState<Section>('setups');

  const openLinkButton = (
    <PillButton
      icon="link-variant"
      label={isNarrow || hasLargeText ? 'Open link' : 'Open a link or code'}
      spokenLabel="Open a link or code"
      testID="link-open"
      onPress={() => navigation.push('OpenLink')}
    />
  );
  return (
    <Screen
      title="Saved set-ups"
      hasReadableWidth
      sectionControl={
        <SegmentedControl<Section>
          label="List"
          options={SECTION_OPTIONS}
          value={section}
          onChange={setSection}
        />
      }
      actions={openLinkButton}
      onBack={navigation.goBack}
    >
      {section === 'setups' ? <SetupsSection /> : <SequencesSection />}
    </Screen>
  );
}
