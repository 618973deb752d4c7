import { useDeferredValue, useEffect, useState } from 'react';

/**
 * Follows `typedText` when React is idle. FlashList mutates its layout while it renders, so it gets
 * the text through state: React can interrupt or discard the deferred render itself.
 */
export function useDeferredText(typedText: string): string {
  const deferredText = useDeferredValue(typedText);
  const [text, setText] = useState(deferredText);
  useEffect(() => setText(deferredText), [deferredText]);
  return typedText === '' ? '' : text;
}
