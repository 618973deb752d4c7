import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useAnnouncement } from '../../component/hooks/useAnnouncement';
import { useWindowLayout } from '../../component/hooks/useWindowLayout';
import { AppText } from '../../component/text/AppText';
import { createThemedStyles } from '../../component/theme/createThemedStyles';
import { SPACING } from '../../component/theme/tokens';
import type { Artwork } from '../../types/lesson';
import { ArtworkThumbnail } from '../shared/ArtworkThumbnail';

const TITLE = 'Something went wrong';
const ARTWORK: Artwork = { kind: 'illustration', illustrationId: 'totalReflection' };

interface RecoveryScreenProps {
  message: string;
  /** The buttons. */
  children: ReactNode;
}

export function RecoveryScreen({ message, children }: RecoveryScreenProps): ReactElement {
  const styles = useStyles();
  const { isShort } = useWindowLayout();
  useAnnouncement(TITLE);
  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        {!isShort && <ArtworkThumbnail artwork={ARTWORK} height={140} />}
        <AppText variant="title" role="heading" style={styles.text}>
          {TITLE}
        </AppText>
        <AppText color="textMuted" style={styles.text}>
          {message}
        </AppText>
        {children}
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
