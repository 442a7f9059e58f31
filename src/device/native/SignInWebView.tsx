import { useRef, type ReactElement } from 'react';
import { WebView } from 'react-native-webview';

import type { SignInWebViewProps } from '../views';

// The library hands any URL outside this list to the system, unseen by
// `onShouldStartLoadWithRequest`.
const ORIGIN_WHITELIST = ['*'];
const PAGE_URL_PATTERN = /^(https?:\/\/|about:)/;

export function SignInWebView({
  onError,
  onRedirect,
  redirectUri,
  url,
}: SignInWebViewProps): ReactElement {
  const redirectedUrl = useRef<string | null>(null);

  function shouldLoadUrl(requestUrl: string): boolean {
    if (requestUrl.split('?')[0] === redirectUri) {
      redirectedUrl.current = url;
      onRedirect(requestUrl);
      return false;
    }
    return PAGE_URL_PATTERN.test(requestUrl);
  }

  function reportError(): void {
    // Android loads `redirectUri` anyway, and fails, if JavaScript answers after 250 ms.
    if (redirectedUrl.current !== url) {
      onError();
    }
  }

  return (
    <WebView
      incognito
      // On Android, `incognito` clears cookies only at mount.
      key={url}
      onContentProcessDidTerminate={reportError}
      onError={reportError}
      onHttpError={({ nativeEvent }) => {
        // A 4xx response is a page that explains itself, such as a wrong password.
        if (nativeEvent.statusCode >= 500) {
          reportError();
        }
      }}
      onRenderProcessGone={reportError}
      onShouldStartLoadWithRequest={(request) => shouldLoadUrl(request.url)}
      originWhitelist={ORIGIN_WHITELIST}
      source={{ uri: url }}
      startInLoadingState
    />
  );
}
