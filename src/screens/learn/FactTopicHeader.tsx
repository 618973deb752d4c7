import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWindowLayout } from '../../component/hooks/useWindowLayout';
import { AppText } from '../../component/text/AppText';
import { SPACING } from '../../component/theme/tokens';
import { getFacts } from '../../store/factSelectors';
import type { FactTopic } from '../../types/fact';
import { TOPIC_ARTWORK } from '../../utils/lessons/facts/artwork';
import { formatCount } from '../../utils/text/text';
import { ArtworkThumbnail } from '../shared/ArtworkThumbnail';

const ARTWORK_SIZE = { width: 104, height: 72 };

export const FactTopicHeader = memo(function FactTopicHeader({
  topic,
}: {
  topic: FactTopic;
}): ReactElement {
  const { hasLargeText } = useWindowLayout();
  const factCount = getFacts().filter(fact => fact.topic === topic).length;
  return (
    <View style={styles.header}>
      {!hasLargeText && <ArtworkThumbnail artwork={TOPIC_ARTWORK[topic]} {...ARTWORK_SIZE} />}
      <View style={styles.text}>
        <AppText variant="title" role="heading">
          {topic}
        </AppText>
        <AppText variant="footnote" color="textMuted">
          {formatCount(factCount, 'fact')}
        </AppText>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
  },
  text: { flex: 1 },
});
