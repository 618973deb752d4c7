import { useEffect, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Button } from '../../component/controls/Button';
import { useAnnouncement } from '../../component/hooks/useAnnouncement';
import { AppText } from '../../component/text/AppText';
import { createThemedStyles } from '../../component/theme/createThemedStyles';
import { SPACING } from '../../component/theme/tokens';
import { useAppDispatch } from '../../store/hooks';
import { inputsReset } from '../../store/persistence/storageStatusSlice';
import { settingsChanged } from '../../store/records/settingsSlice';
import type { Artwork } from '../../types/lesson';
import { ArtworkThumbnail } from '../shared/ArtworkThumbnail';

const TITLE = 'Something went wrong';
const ARTWORK: Artwork = { kind: 'illustration', illustrationId: 'totalReflection' };

export function RecoveryScreen({ onRestart }: { onRestart(): void }): ReactElement {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  useAnnouncement(TITLE);
  // The last tab or its inputs may have caused the error, and a restart would restore them.
  useEffect(() => {
    dispatch(inputsReset());
    dispatch(settingsChanged({ lastTab: 'Lab' }));
  }, [dispatch]);

  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <ArtworkThumbnail artwork={ARTWORK} height={140} />
        <AppText variant="title" role="heading" style={styles.text}>
          {TITLE}
        </AppText>
        <AppText color="textMuted" style={styles.text}>
          Your saved set-ups, materials and progress are safe. Start again to return to the Lab.
        </AppText>
        <Button label="Start again" onPress={onRestart} />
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
