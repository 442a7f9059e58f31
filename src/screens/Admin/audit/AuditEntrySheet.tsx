import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/assets/theme';
import { AppText } from '@/components/atoms/AppText';
import { Button } from '@/components/atoms/Button';
import { Divider } from '@/components/atoms/Divider';
import { BottomSheet } from '@/components/organisms/BottomSheet';
import { describeAuditEntry } from '@/data/labels/admin';
import type { AuditEntry } from '@/data/services/admin';
import { joinDetails } from '@/utils/text';
import { formatExactTime } from '@/utils/time';

interface AuditEntrySheetProps {
  entry: AuditEntry;
  onClose: () => void;
}

export function AuditEntrySheet({
  entry,
  onClose,
}: AuditEntrySheetProps): ReactElement {
  return (
    <BottomSheet
      actions={<Button label="Close" onPress={onClose} variant="outline" />}
      isOpen
      onClose={onClose}
      title={entry.subjectName}
    >
      <AppText color="textSecondary">
        {joinDetails(describeAuditEntry(entry), formatExactTime(entry.at))}
      </AppText>
      {entry.changes.map(({ label, newValue, oldValue }) => (
        <View key={label} style={styles.change}>
          <Divider />
          <View accessible style={styles.values}>
            <AppText color="textSecondary" variant="metadata">
              {label}
            </AppText>
            <AppText selectable variant="rowTitle">
              {newValue || 'Removed'}
            </AppText>
            {oldValue !== '' && (
              <AppText color="textSecondary">{`Was ${oldValue}`}</AppText>
            )}
          </View>
        </View>
      ))}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  change: { gap: spacing.md },
  values: { gap: 2 },
});
