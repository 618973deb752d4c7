import { useNavigation } from '@react-navigation/native';
import type { StackNavigationProp, StackScreenProps } from '@react-navigation/stack';
import { useCallback } from 'react';
import type { RootStackParamList, TabName } from '../../types/navigation';

export type RootScreenProps<Name extends keyof RootStackParamList> = StackScreenProps<
  RootStackParamList,
  Name
>;

export const useAppNavigation = useNavigation<StackNavigationProp<RootStackParamList>>;

/** Returns a function that shows a tab and closes any screens above the tabs. */
export function useOpenTab(): (tabName: TabName) => void {
  const navigation = useAppNavigation();
  return useCallback(
    tabName => navigation.navigate('Tabs', { screen: tabName }, { pop: true }),
    [navigation],
  );
}
