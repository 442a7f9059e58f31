import Phone from 'lucide-react-native/icons/phone';
import Undo2 from 'lucide-react-native/icons/undo-2';
import UserCheck from 'lucide-react-native/icons/user-check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_LABEL_FONT_SCALE, spacing } from '@/assets/theme';
import { AppText } from '@/components/atoms/AppText';
import { Avatar } from '@/components/atoms/Avatar';
import { Badge } from '@/components/atoms/Badge';
import { IconButton } from '@/components/atoms/IconButton';
import { ListRow } from '@/components/molecules/ListRow';
import { describePerson, describePresence } from '@/data/labels/musters';
import type { Muster, RollEntry } from '@/data/services/musters';
import { useUser } from '@/hooks/account/useUser';
import { useDialler } from '@/hooks/app/useDialler';
import { useAppSelector } from '@/hooks/app/useStore';
import type { RollActions } from '@/hooks/musters/useRollActions';
import { selectQueuedMarks } from '@/store/slices/musters';

interface RollRowProps {
  actions: RollActions;
  entry: RollEntry;
  muster: Muster;
}

export function RollRow({
  actions,
  entry,
  muster,
}: RollRowProps): ReactElement {
  const dialNumber = useDialler();
  const isSelf = useUser().id === entry.userId;
  const { hasDuressAlert, name, phone } = entry;
  const mark = useAppSelector(selectQueuedMarks).find(
    ({ groupId }) => groupId === entry.id,
  );
  const isMissing = entry.checkedInAt === null;
  const canMark = muster.allowedActions.includes('mark_present');
  const note = describePresence(entry, muster) ?? mark?.failureReason;

  function renderControls(): ReactElement {
    if (isMissing && mark?.failureReason === null) {
      return mark.attemptCount === 0 ? (
        <Badge label="Sending" tone="neutral" />
      ) : (
        <Badge label="Not sent yet" tone="warning" />
      );
    }
    return (
      <View style={styles.controls}>
        {isMissing && phone !== null && !isSelf && (
          <IconButton
            color="accent"
            icon={Phone}
            label={`Call ${name}`}
            onPress={() => dialNumber(phone)}
            size={22}
          />
        )}
        {isMissing && canMark && (
          <IconButton
            color="accent"
            icon={UserCheck}
            label={`Mark ${name} present`}
            onPress={() => actions.markPresent(entry)}
            size={22}
          />
        )}
        {entry.method === 'supervisor' && canMark && (
          <IconButton
            color="textSecondary"
            icon={Undo2}
            label={`Mark ${name} missing`}
            onPress={() => actions.markMissing(entry)}
            size={22}
          />
        )}
      </View>
    );
  }

  return (
    <ListRow
      leading={<Avatar name={name} tone={isMissing ? 'accent' : 'success'} />}
      subtitle={
        <>
          {[describePerson(entry), note].filter(Boolean).join('\n')}
          {hasDuressAlert && (
            <AppText
              maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
              tone="duress"
              variant="metadata"
            >
              {'\n'}Duress. Do not call or message.
            </AppText>
          )}
        </>
      }
      title={isSelf ? `${name} (you)` : name}
      badge={renderControls()}
    />
  );
}

const styles = StyleSheet.create({
  // Aligns the last glyph, rather than its touch target, with the card's padding.
  controls: {
    flexDirection: 'row',
    marginRight: -spacing.md,
    marginVertical: -spacing.xs,
  },
});
