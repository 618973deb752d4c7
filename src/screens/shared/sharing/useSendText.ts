import { useState } from 'react';
import { useDependencies } from '../DependenciesContext';

interface TextSender {
  /** Resolves to whether the system's share sheet opened and was not dismissed. */
  sendText(text: string): Promise<boolean>;
  /** Why the last call failed. */
  error: string | undefined;
}

export function useSendText(): TextSender {
  const { shareText } = useDependencies();
  const [error, setError] = useState<string>();

  async function sendText(text: string): Promise<boolean> {
    setError(undefined);
    try {
      return await shareText(text);
    } catch {
      setError('Could not open the share sheet. Try again');
      return false;
    }
  }

  return { sendText, error };
}
