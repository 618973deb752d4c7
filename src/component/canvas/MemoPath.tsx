import { memo, type ReactElement } from 'react';
import { Path, type PathProps } from 'react-native-svg';

/** A `Path` that renders only when a prop changes. Give it only strings and numbers. */
export const MemoPath = memo(function MemoPath(props: PathProps): ReactElement {
  // On iOS, a native path keeps a `strokeDasharray` that is removed, so the key replaces it.
  return <Path key={props.strokeDasharray === undefined ? 'solid' : 'dashed'} {...props} />;
});
