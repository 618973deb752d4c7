import { useRef, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { AppText } from '../../../component/text/AppText';
import { Icon } from '../../../component/text/Icon';
import { createThemedStyles } from '../../../component/theme/createThemedStyles';
import { RADII, SPACING } from '../../../component/theme/tokens';

/** A shorter swipe springs back. */
const DELETE_DISTANCE = 110;

interface SwipeToDeleteProps {
  onDelete(): Promise<void>;
  children: ReactNode;
}

export function SwipeToDelete({ onDelete, children }: SwipeToDeleteProps): ReactElement {
  const styles = useStyles();
  const swipeableRef = useRef<SwipeableMethods>(null);

  async function deleteRow(): Promise<void> {
    await onDelete();
    // The row is still mounted after a deletion that failed.
    swipeableRef.current?.close();
  }

  function renderAction(): ReactElement {
    return (
      <View aria-hidden style={styles.action}>
        <Icon name="trash-can-outline" color="surface" size={20} />
        <AppText variant="bodyStrong" color="surface">
          Delete
        </AppText>
      </View>
    );
  }

  return (
    <Swipeable
      ref={swipeableRef}
      rightThreshold={DELETE_DISTANCE}
      overshootRight={false}
      renderRightActions={renderAction}
      onSwipeableOpen={deleteRow}
      childrenContainerStyle={styles.content}
    >
      {children}
    </Swipeable>
  );
}

const useStyles = createThemedStyles(colors => ({
  content: { backgroundColor: colors.background },
  action: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.xs,
    margin: 1,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.control,
    backgroundColor: colors.danger,
  },
}));
