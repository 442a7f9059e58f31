import MessageSquarePlus from 'lucide-react-native/icons/message-square-plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/assets/theme';
import { AppText } from '@/components/atoms/AppText';
import { Avatar } from '@/components/atoms/Avatar';
import { SectionLabel } from '@/components/atoms/SectionLabel';
import { ListRow } from '@/components/molecules/ListRow';
import { RowGroup } from '@/components/molecules/RowGroup';
import type { IncidentDetail } from '@/data/services/incidents';
import { formatExactTime } from '@/utils/time';

interface NotesSectionProps {
  incident: IncidentDetail;
  onAdd: () => void;
}

export function NotesSection({
  incident: { allowedActions, notes },
  onAdd,
}: NotesSectionProps): ReactElement | null {
  const canAdd = allowedActions.includes('add_note');
  if (notes.length === 0 && !canAdd) {
    return null;
  }
  return (
    <>
      <SectionLabel count={notes.length || undefined} label="Response notes" />
      <RowGroup>
        {notes.map(({ at, authorName, id, text }) => (
          <View key={id} style={styles.note}>
            <ListRow
              isFlush
              leading={<Avatar name={authorName} />}
              subtitle={formatExactTime(at)}
              title={authorName}
            />
            <AppText selectable>{text}</AppText>
          </View>
        ))}
        {canAdd && (
          <ListRow
            icon={MessageSquarePlus}
            onPress={onAdd}
            title="Add a note"
            trailing={null}
          />
        )}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  note: { gap: spacing.sm, paddingVertical: spacing.md },
});
