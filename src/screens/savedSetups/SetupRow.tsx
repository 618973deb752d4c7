import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Thumbnail } from '../../component/canvas/Thumbnail';
import { IconButton } from '../../component/controls/IconButton';
import { Touchable } from '../../component/controls/Touchable';
import { useWindowLayout } from '../../component/hooks/useWindowLayout';
import { AppText } from '../../component/text/AppText';
import { createThemedStyles } from '../../component/theme/createThemedStyles';
import { SPACING } from '../../component/theme/tokens';
import { useAppSelector } from '../../store/hooks';
import { selectMaterialsById } from '../../store/materialSelectors';
import { selectPrecision } from '../../store/records/settingsSlice';
import type { Setup } from '../../types/records';
import { formatSpokenSummary, summarizeSimulation } from '../../utils/records/setupSummary';
import { ROW_THUMBNAIL_SIZE } from '../shared/ArtworkThumbnail';
import { useRecordDate } from '../shared/useRecordDate';
import { useRestoreSetup } from '../shared/useRestoreSetup';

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
  const materialsById = useAppSelector(selectMaterialsById);
  const precision = useAppSelector(selectPrecision);
  const restoreSetup = useRestoreSetup();
  const simulation = restoreSetup(setup);
  const summary = summarizeSimulation(simulation, materialsById, precision);
  const date = useRecordDate(setup.createdAt);

  return (
    <View style={styles.row}>
      <Touchable
        aria-label={`${setup.name}, ${formatSpokenSummary(summary)}, ${date}`}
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
        </View>
      </Touchable>
      <IconButton
        icon="dots-vertical"
        label={`Options for ${setup.name}`}
        color="textMuted"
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
