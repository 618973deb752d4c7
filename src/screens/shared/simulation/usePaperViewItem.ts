import type { ActionRowProps } from '../../../component/controls/ActionRow';
import type { Simulation } from '../../../types/simulation';
import { useAppNavigation } from '../useAppNavigation';

export function usePaperViewItem(simulation: Simulation): ActionRowProps {
  const navigation = useAppNavigation();
  return {
    icon: 'file-outline',
    label: 'Paper view',
    description: 'Dark lines on white, for a worksheet',
    onPress: () => navigation.navigate('PaperView', { simulation }),
  };
}
