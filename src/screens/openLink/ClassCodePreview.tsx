import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../component/hooks/useAnnouncement';
import { AppText } from '../../component/text/AppText';
import { Notice } from '../../component/text/Notice';
import { SPACING } from '../../component/theme/tokens';
import type { ClassCodeContent } from '../../types/classCode';
import type { Artwork } from '../../types/lesson';
import { describeClassCode } from '../../utils/practice/classCodes/classCode';
import { findTopic } from '../../utils/practice/practiceTopics';
import { ArtworkThumbnail } from '../shared/ArtworkThumbnail';
import { useDiscardsReadings, useOpenClassCode } from '../shared/classCodes/useOpenClassCode';
import { useAppNavigation } from '../shared/useAppNavigation';
import { PreviewLayout } from './PreviewLayout';

const DRAWING_SIZE = { width: 208, height: 140 };
/** For a round without a topic. It does not depend on the code, so it reveals no material. */
const DEFAULT_ARTWORK: Artwork = { kind: 'illustration', illustrationId: 'rayFan' };

const DISCARD_WARNING = 'Starting discards the readings of your unfinished Mystery material.';

export function ClassCodePreview({ content }: { content: ClassCodeContent }): ReactElement {
  const navigation = useAppNavigation();
  const openClassCode = useOpenClassCode();
  const title = describeClassCode(content);
  const topic = content.kind === 'practice' ? findTopic(content.topicId) : undefined;
  const subject = content.kind === 'practice' ? 'five problems' : 'hidden material';
  const discardsReadings = useDiscardsReadings(content);
  useAnnouncement(discardsReadings ? `${title}. ${DISCARD_WARNING}` : title);

  function startRound(): void {
    navigation.goBack();
    openClassCode(content);
  }

  return (
    <PreviewLayout confirmLabel="Start" onConfirm={startRound}>
      {discardsReadings && <Notice tone="warning" message={DISCARD_WARNING} />}
      <View style={styles.summary}>
        <ArtworkThumbnail artwork={topic?.artwork ?? DEFAULT_ARTWORK} {...DRAWING_SIZE} />
        <AppText variant="title" role="heading" style={styles.text}>
          {title}
        </AppText>
        <AppText color="textMuted" style={styles.text}>
          Everyone with this code gets the same {subject}.
        </AppText>
      </View>
    </PreviewLayout>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: SPACING.md, padding: SPACING.lg },
  text: { textAlign: 'center' },
});
