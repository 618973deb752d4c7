import { useState, type ReactElement } from 'react';
import { IconButton } from '../../../component/controls/IconButton';
import { ClassCodeSheet, type ClassCodeProps } from './ClassCodeSheet';

/** A header action that shows `code` to a class. */
export function ClassCodeButton(props: ClassCodeProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="account-multiple-outline"
        label="Class code"
        testID="class-code-show"
        onPress={() => setIsOpen(true)}
      />
      <ClassCodeSheet {...props} isVisible={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}
