import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';

import { EmptyState } from './EmptyState';

export function NotAllowedState({
  message = "Your role doesn't include this. Ask your supervisor if you need it.",
}: {
  message?: string;
}): ReactElement {
  const navigation = useNavigation();
  return (
    <EmptyState
      action={{
        label: 'Go back',
        onPress: () => {
          navigation.goBack();
        },
      }}
      hint={message}
      icon={Lock}
      title="Not allowed"
      tone="neutral"
    />
  );
}
