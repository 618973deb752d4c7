import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Thumbnail } from '../../component/canvas/Thumbnail';
import { Button } from '../../component/controls/Button';
import { useAnnouncement } from '../../component/hooks/useAnnouncement';
import { AppText } from '../../component/text/AppText';
import { createThemedStyles } from '../../component/theme/createThemedStyles';
import { SPACING } from '../../component/theme/tokens';
import { getBuiltInMedium } from '../../store/builtInMedia';
import { useAppDispatch } from '../../store/hooks';
import { settingsChanged } from '../../store/records/settingsSlice';
import { inputsReset } from '../../store/rootReducer';
import { createBoundaryInputs } from '../../utils/boundary/boundaryInputs';

const TITLE = 'Something went wrong';

export function RecoveryScreen({ onRestart }: { onRestart(): void }): ReactElement {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const inputs = createBoundaryInputs(getBuiltInMedium('water'), getBuiltInMedium('air'), 58);
  useAnnouncement(TITLE);

  function restartApp(): void {
    // The last tab or its inputs may have caused the error, and would cause it again.
    dispatch(inputsReset());
    dispatch(settingsChanged({ lastTab: 'Lab' }));
    onRestart();
  }

  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <Thumbnail height={140} simulation={{ kind: 'boundary', inputs }} />
        <AppText variant="title" role="heading" style={styles.text}>
          {TITLE}
        </AppText>
        <AppText color="textMuted" style={styles.text}>
          Your saved set-ups, materials and progress are safe. Start again to return to the Lab.
        </AppText>
        <Button label="Start again" onPress={restartApp} />
      </ScrollView>
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 420,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.lg,
  },
  text: { textAlign: 'center' },
}));
