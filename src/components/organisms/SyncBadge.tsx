import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { TOUCH_TARGET_SIZE } from '@/assets/theme';
import { Badge } from '@/components/atoms/Badge';
import { Touchable } from '@/components/atoms/Touchable';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { useSyncStatus } from '@/hooks/settings/useSyncStatus';

export function SyncBadge(): ReactElement {
  const navigation = useAppNavigation();
  const { detail, icon, label, tone } = useSyncStatus();
  return (
    <Touchable
      accessibilityHint={detail}
      label={`Sync status: ${label}`}
      onPress={() => navigation.navigate('Outbox')}
      style={styles.target}
    >
      <Badge icon={icon} label={label} tone={tone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', minHeight: TOUCH_TARGET_SIZE },
});
