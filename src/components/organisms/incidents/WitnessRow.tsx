import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/assets/theme';
import { AppText } from '@/components/atoms/AppText';
import { Avatar } from '@/components/atoms/Avatar';
import { Badge } from '@/components/atoms/Badge';
import { Button } from '@/components/atoms/Button';
import type { Witness } from '@/data/services/incidents';

interface WitnessRowProps {
  isConfirming: boolean;
  /** Undefined when the user may not confirm. */
  onConfirm: (() => void) | undefined;
  witness: Witness;
}

export function WitnessRow({
  isConfirming,
  onConfirm,
  witness,
}: WitnessRowProps): ReactElement {
  const { confirmed, confirmedByName, contact, name } = witness;

  function renderState(): ReactElement {
    if (confirmed) {
      return <Badge icon={Check} label="Confirmed" tone="success" />;
    }
    return onConfirm ? (
      <Button
        accessibilityLabel={`Confirm ${name}`}
        isLoading={isConfirming}
        label="Confirm"
        onPress={onConfirm}
        size="small"
        variant="outline"
      />
    ) : (
      <Badge icon={Clock} label="Unconfirmed" />
    );
  }

  return (
    <View style={styles.row}>
      <Avatar name={name} tone="neutral" />
      <View style={styles.content}>
        <View style={styles.text}>
          <AppText variant="rowTitle">{name}</AppText>
          {contact !== '' && (
            <AppText color="textSecondary" selectable variant="metadata">
              {contact}
            </AppText>
          )}
          {confirmed && (
            <AppText color="textSecondary" variant="metadata">
              By {confirmedByName}
            </AppText>
          )}
        </View>
        {renderState()}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Unlike in ListRow, the state moves below a name that needs the width.
  content: {
    alignItems: 'center',
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
  },
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  text: { flexGrow: 1, gap: 2, maxWidth: '100%' },
});
