import { useEffect, type ReactElement } from 'react';

import type { SignInWebViewProps } from '@/device/views';

/** Loads the real sign-in pages. The flow ends at public/signed-in.html. */
export function SignInFrame({
  onRedirect,
  redirectUri,
  url,
}: SignInWebViewProps): ReactElement {
  useEffect(() => {
    function handleMessage(
      event: MessageEvent<{ redirectUrl?: string }>,
    ): void {
      const redirectUrl = event.data?.redirectUrl;
      if (
        event.origin === location.origin &&
        redirectUrl?.startsWith(redirectUri)
      ) {
        onRedirect(redirectUrl);
      }
    }
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, [onRedirect, redirectUri]);

  const { pathname, search } = new URL(url);
  return (
    <iframe
      src={pathname + search}
      style={{ border: 0, flex: 1, width: '100%' }}
      title="Sign-in page"
    />
  );
}
