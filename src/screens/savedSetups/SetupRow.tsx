import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Thumbnail } from '../../component/canvas/Thumbnail';
import { IconButton } from '../../component/controls/IconButton';
import { Touchable } from '../../component/controls/Touchable';
import { useWindowLayout } from '../../component/hooks/useWindowLayout';
import { AppText } from '../../component/text/AppText';
import { createThemedStyles } from '../../component/theme/createThemedStyles';
import { SPACING } from '../../component/theme/tokens';
import type { Setup } from '../../types/records';
import { formatSpokenSummary } from '../../utils/records/setupSummary';
import { ROW_THUMBNAIL_SIZE } from '../shared/ArtworkThumbnail';
import { NotSavedMark, useNotSavedSuffix } from '../shared/storage/NotSavedMark';
import { useRecordDate } from '../shared/useRecordDate';
import { useSetupSummary } from '../shared/useSetupSummary';

interface SetupRowProps {
  setup: Setup;
  onLoad(setup: Setup): void;
  onOpenMenu(setup: Setup): void;
}

export const SetupRow = memo(function SetupRow({
  setup,
  onLoad,
  onOpenMenu,
}: SetupRowProps): ReactElement {
  const styles = useStyles();
  const { hasLargeText } = useWindowLayout();
  const { simulation, summary } = useSetupSummary(setup);
  const notSavedSuffix = useNotSavedSuffix('setups', setup.id);
  const date = useRecordDate(setup.createdAt);

  return (
    <View style={styles.row}>
      <Touchable
        aria-label={`${setup.name}, ${formatSpokenSummary(summary)}, ${date}${notSavedSuffix}`}
        accessibilityHint="Loads this set-up"
        testID={`setup-row-${setup.id}`}
        onPress={() => onLoad(setup)}
        style={styles.content}
      >
        {!hasLargeText && <Thumbnail simulation={simulation} {...ROW_THUMBNAIL_SIZE} />}
        <View style={styles.text}>
          <AppText variant="bodyStrong">{setup.name}</AppText>
          <AppText variant="footnote" color="textMuted">
            {summary}
          </AppText>
          <AppText variant="footnote" color="textMuted">
            {date}
          </AppText>
          <NotSavedMark collectionName="setups" recordId={setup.id} />
        </View>
      </Touchable>
      <IconButton
        icon="dots-vertical"
        label={`Options for ${setup.name}`}
        color="textMuted"
        testID="setup-menu"
        onPress={() => onOpenMenu(setup)}
      />
    </View>
  );
});

const useStyles = createThemedStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: SPACING.xs,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  text: { flexShrink: 1 },
}));
