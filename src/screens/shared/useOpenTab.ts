import type { TabName } from '../../types/navigation';
import { useAppNavigation } from './useAppNavigation';

/** Returns a function that shows a tab and closes any screens above the tabs. */
export function useOpenTab(): (tabName: TabName) => void {
  const navigation = useAppNavigation();
  return tabName => navigation.navigate('Tabs', { screen: tabName }, { pop: true });
}
