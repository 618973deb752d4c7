import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../component/controls/Button';
import { AppText } from '../../component/text/AppText';
import { SPACING } from '../../component/theme/tokens';
import { getBuiltInMedium } from '../../store/builtInMedia';
import { useAppDispatch } from '../../store/hooks';
import { calculatorLoaded } from '../../store/inputs/calculatorSlice';
import type { TryIt } from '../../types/lesson';
import { resolvePreset } from '../../utils/lessons/resolvePreset';
import { useOpenSimulation } from '../shared/useOpenSimulation';
import { useOpenTab } from '../shared/useOpenTab';
import { Callout } from './Callout';

interface TryItSectionProps {
  tryIt: TryIt;
  /** Called before the preset opens. */
  onOpen(): void;
}

export function TryItSection({ tryIt, onOpen }: TryItSectionProps): ReactElement {
  const dispatch = useAppDispatch();
  const openTab = useOpenTab();
  const openSimulation = useOpenSimulation();

  function openPreset(): void {
    onOpen();
    if (tryIt.screen === 'Calculator') {
      dispatch(calculatorLoaded(tryIt.preset));
      openTab('Calculator');
    } else {
      openSimulation(resolvePreset(tryIt.preset, getBuiltInMedium));
    }
  }

  return (
    <Callout kind="tryIt">
      <AppText variant="reading" style={styles.prompt}>
        {tryIt.prompt}
      </AppText>
      <Button label="Try it" trailingIcon="arrow-right" onPress={openPreset} />
    </Callout>
  );
}

const styles = StyleSheet.create({
  prompt: { marginBottom: SPACING.sm },
});
