import { memo } from 'react';
import { Path } from 'react-native-svg';

/** A `Path` that renders only when a prop changes. Give it only strings and numbers. */
export const MemoPath = memo(Path);
