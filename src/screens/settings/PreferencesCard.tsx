import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RowContent } from '../../component/controls/RowContent';
import { SegmentedControl, type SegmentOption } from '../../component/controls/SegmentedControl';
import { SwitchRow } from '../../component/controls/SwitchRow';
import { RowCard } from '../../component/layout/RowList';
import { SPACING } from '../../component/theme/tokens';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectSettings, settingsChanged } from '../../store/records/settingsSlice';
import type { AnglePrecision, ThemePreference } from '../../types/records';

const THEME_OPTIONS: SegmentOption<ThemePreference>[] = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

const PRECISION_OPTIONS: SegmentOption<AnglePrecision>[] = [
  { value: 1, label: '1 decimal' },
  { value: 2, label: '2 decimals' },
];

export function PreferencesCard(): ReactElement {
  const dispatch = useAppDispatch();
  const settings = useAppSelector(selectSettings);
  return (
    <RowCard>
      <View style={styles.choice}>
        <RowContent icon="theme-light-dark" label="Theme" />
        <SegmentedControl
          label="Theme"
          options={THEME_OPTIONS}
          value={settings.theme}
          onChange={theme => dispatch(settingsChanged({ theme }))}
        />
      </View>
      <View style={styles.choice}>
        <RowContent
          icon="angle-acute"
          label="Angle precision"
          description="For angles in the Lab and Prism"
        />
        <SegmentedControl
          label="Angle precision"
          options={PRECISION_OPTIONS}
          value={settings.precision}
          onChange={precision => dispatch(settingsChanged({ precision }))}
        />
      </View>
      <SwitchRow
        icon="lightbulb-on-outline"
        label="Launch fact"
        description="Show a fact when the app opens"
        value={settings.showLaunchFact}
        onChange={showLaunchFact => dispatch(settingsChanged({ showLaunchFact }))}
      />
    </RowCard>
  );
}

const styles = StyleSheet.create({
  choice: { paddingBottom: SPACING.md },
});
