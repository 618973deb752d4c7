import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { Keyboard } from 'react-native';

/** The props of the `ConfirmSheet` that asks the question. */
interface LeaveConfirmation {
  isVisible: boolean;
  onConfirm(): void;
  onCancel(): void;
}

/** Intercepts the header's back button, Android's back button and the back swipe of iOS. */
export function useLeaveConfirmation(hasUnsavedWork: boolean): LeaveConfirmation {
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedWork, ({ data }) => {
    Keyboard.dismiss();
    setPendingAction(data.action);
  });

  return {
    isVisible: pendingAction !== null,
    onConfirm() {
      if (pendingAction !== null) {
        setPendingAction(null);
        navigation.dispatch(pendingAction);
      }
    },
    onCancel: () => setPendingAction(null),
  };
}
