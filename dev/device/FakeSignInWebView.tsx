import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { SignInWebViewProps } from '@/device/views';

/**
 * For Jest, which cannot load pages. A test ends the flow with
 * `fireEvent(screen.getByTestId('sign-in-web-view'), 'redirect', url)`.
 */
export function FakeSignInWebView(_props: SignInWebViewProps): ReactElement {
  return <View testID="sign-in-web-view" />;
}
