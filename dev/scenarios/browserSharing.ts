import type { Sharing } from '../../src/types/dependencies';

/** Removes the fragment from the address, so that a reload does not open its link again. */
function takeFragment(): string {
  const fragment = location.hash.slice(1);
  history.replaceState(null, '', location.pathname + location.search);
  return fragment;
}

/** A stand-in that logs and copies shared text, and opens the link in /preview#<link>. */
export const browserSharing: Sharing = {
  async shareText(text) {
    console.info(`Shared: ${text}`);
    // The browser can deny access to the clipboard.
    await Promise.allSettled([navigator.clipboard.writeText(text)]);
    return true;
  },
  subscribeToLinks(onLink) {
    function openFragment(): void {
      if (location.hash !== '') {
        onLink(takeFragment());
      }
    }
    openFragment();
    addEventListener('hashchange', openFragment);
    return () => removeEventListener('hashchange', openFragment);
  },
};
