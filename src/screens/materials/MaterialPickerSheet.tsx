import type { Material, Medium } from '../../types/material';

export interface MaterialPickerSheetProps {
  isVisible: boolean;
  title: string;
  selectedMaterialId?: string | null;
  /** Offers "Enter an index". */
  allowsEnteredIndex?: boolean;
  /** Returns why `material` cannot be picked here, or null when it can. */
  getUnavailableReason?(material: Material): string | null;
  /** `onClose` is called after it. */
  onPick(medium: Medium): void;
  onClose(): void;
}

export function MaterialPickerSheet(_props: MaterialPickerSheetProps): null {
  return null;
}
