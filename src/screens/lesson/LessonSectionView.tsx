import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../component/text/AppText';
import { SPACING } from '../../component/theme/tokens';
import type { LessonSection } from '../../utils/lessons/lessonText';
import { Callout } from './Callout';
import { LessonMarkdown } from './LessonMarkdown';

export const LessonSectionView = memo(function LessonSectionView({
  kind,
  title,
  markdown,
}: LessonSection): ReactElement {
  const content = (
    <View style={styles.section}>
      {title !== null && (
        <AppText variant="title" role="heading">
          {title}
        </AppText>
      )}
      <LessonMarkdown markdown={markdown} />
    </View>
  );
  return kind === 'text' ? content : <Callout kind={kind}>{content}</Callout>;
});

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
});
