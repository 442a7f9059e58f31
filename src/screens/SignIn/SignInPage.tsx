import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/atoms/Button';
import { Divider } from '@/components/atoms/Divider';
import { ScreenFrame } from '@/components/templates/ScreenFrame';
import { useBackPress } from '@/hooks/app/useBackPress';
import { useDevice } from '@/hooks/app/useRuntime';

interface SignInPageProps {
  onCancel: () => void;
  onError: () => void;
  onOpenBrowser: () => void;
  onRedirect: (url: string) => void;
  title: string;
  url: string;
}

export function SignInPage({
  onCancel,
  onError,
  onOpenBrowser,
  onRedirect,
  title,
  url,
}: SignInPageProps): ReactElement {
  const { config, SignInWebView } = useDevice();
  const { bottom } = useSafeAreaInsets();
  useBackPress(onCancel);
  return (
    <ScreenFrame onBack={onCancel} title={title}>
      <KeyboardAvoidingView
        automaticOffset
        behavior="padding"
        style={styles.page}
      >
        <SignInWebView
          key={url}
          onError={onError}
          onRedirect={onRedirect}
          redirectUri={config.signInRedirectUri}
          url={url}
        />
      </KeyboardAvoidingView>
      <Divider />
      {/* Some providers refuse to sign anyone in inside a webview. */}
      <View style={{ paddingBottom: bottom }}>
        <Button
          icon={ExternalLink}
          label="Use my browser instead"
          onPress={onOpenBrowser}
          size="small"
          tone="accent"
          variant="plain"
        />
      </View>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
});
