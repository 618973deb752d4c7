import type { ReactElement } from 'react';
import { Button } from '../../../component/controls/Button';
import { NumberField } from '../../../component/controls/NumberField';
import { Columns } from '../../../component/layout/Columns';
import { AppText } from '../../../component/text/AppText';
import { INDEX_RANGE } from '../../../utils/forms/numberRules';
import { useIndexForm } from '../useIndexForm';

interface IndexEntryProps {
  onSubmit(refractiveIndex: number): void;
  onCancel(): void;
}

/** The picker's form for an index that belongs to no material. */
export function IndexEntry({ onSubmit, onCancel }: IndexEntryProps): ReactElement {
  const { fieldProps, submitForm } = useIndexForm(onSubmit);
  return (
    <>
      <NumberField {...fieldProps} testID="entered-index-input" />
      <Columns>
        <Button label="Back to list" variant="secondary" onPress={onCancel} />
        <Button label="Use index" onPress={submitForm} />
      </Columns>
      <AppText variant="footnote" color="textMuted">
        {`Any value from ${INDEX_RANGE.min} to ${INDEX_RANGE.max}. To keep it under a name, add it in the Materials tab.`}
      </AppText>
    </>
  );
}
