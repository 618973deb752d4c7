import { useAppDispatch } from '../../store/hooks';
import { practicalOpened } from '../../store/inputs/currentPracticalSlice';
import type { SharedRecords } from '../../types/sharing';
import { useAppNavigation } from '../shared/useAppNavigation';

/** Returns a function that replaces the current screen with the one that shows `records`. */
export function useShowRecords(): (records: SharedRecords) => void {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();

  return function showRecords(records) {
    const [sequence] = records.sequences ?? [];
    const [practical] = records.practicals ?? [];
    const [material] = records.customMaterials ?? [];
    if (records.setups !== undefined) {
      navigation.popTo('SavedSetups');
    } else if (sequence !== undefined) {
      navigation.popTo('Sequence', { sequenceId: sequence.id });
    } else if (practical !== undefined) {
      dispatch(practicalOpened(practical.id));
      navigation.popTo('Practical');
    } else if (material !== undefined) {
      navigation.popTo('MaterialDetail', { materialId: material.id });
    } else {
      navigation.goBack();
    }
  };
}
