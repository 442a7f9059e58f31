import { render } from '@testing-library/react-native';
import { WebView } from 'react-native-webview';

import { SignInWebView } from './SignInWebView';

jest.mock('react-native-webview', () => ({ WebView: () => null }));

function renderSignIn() {
  const callbacks = { onError: jest.fn(), onRedirect: jest.fn() };
  const screen = render(
    <SignInWebView
      {...callbacks}
      redirectUri="watchpost://auth"
      url="https://watchpost.example/start"
    />,
  );
  return { ...callbacks, webView: screen.UNSAFE_getByType(WebView).props };
}

test('reports the redirect instead of loading it', () => {
  const { onRedirect, webView } = renderSignIn();

  const shouldLoad = webView.onShouldStartLoadWithRequest({
    url: 'watchpost://auth?code=1',
  });

  expect(shouldLoad).toBe(false);
  expect(onRedirect).toHaveBeenCalledWith('watchpost://auth?code=1');
});

test.each([
  ['https://provider.example/login', true],
  ['watchpost://authority?code=1', false],
  ['file:///data/example', false],
])('does not treat %p as the redirect, and loads it: %p', (url, expected) => {
  const { onRedirect, webView } = renderSignIn();

  expect(webView.onShouldStartLoadWithRequest({ url })).toBe(expected);
  expect(onRedirect).not.toHaveBeenCalled();
});

test('ignores a load error after the redirect', () => {
  const { onError, webView } = renderSignIn();
  webView.onShouldStartLoadWithRequest({ url: 'watchpost://auth?code=1' });

  webView.onError();

  expect(onError).not.toHaveBeenCalled();
});

test.each([
  [429, 0],
  [502, 1],
])('reports status %p as %p errors', (statusCode, expectedCount) => {
  const { onError, webView } = renderSignIn();

  webView.onHttpError({ nativeEvent: { statusCode } });

  expect(onError).toHaveBeenCalledTimes(expectedCount);
});
