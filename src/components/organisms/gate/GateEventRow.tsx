import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/assets/theme';
import { AppText } from '@/components/atoms/AppText';
import { ListRow } from '@/components/molecules/ListRow';
import { MediaPreview } from '@/components/organisms/media/MediaPreview';
import type { HistoryEvent } from '@/data/gateMovements';
import { DIRECTION_LABELS } from '@/data/labels/gate';
import { useMedia } from '@/hooks/media/useMedia';
import { joinDetails } from '@/utils/text';
import { formatClockTime, formatDate } from '@/utils/time';

import { DIRECTION_APPEARANCES } from './appearance';
import { UnsentBadge } from './UnsentBadge';

export function GateEventRow({ event }: { event: HistoryEvent }): ReactElement {
  const { at, direction, note, officerName, plate, siteName, unsentState } =
    event;
  const [photo] = useMedia(event.id, event.media);
  const time = `${formatDate(at)}, ${formatClockTime(at)}`;
  return (
    <View style={styles.row}>
      <ListRow
        {...DIRECTION_APPEARANCES[direction]}
        isFlush
        subtitle={`${time}\nLogged by ${officerName}`}
        title={joinDetails(DIRECTION_LABELS[direction], siteName)}
        trailing={photo && <MediaPreview item={photo} title={plate} />}
      />
      {Boolean(note ?? unsentState) && (
        <View style={styles.details}>
          {note !== null && <AppText>{note}</AppText>}
          {unsentState && (
            <View style={styles.badge}>
              <UnsentBadge state={unsentState} />
            </View>
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignSelf: 'flex-start' },
  // Level with the row's text: the icon circle and its gap.
  details: { gap: spacing.sm, paddingLeft: 36 + spacing.md },
  row: { gap: spacing.sm, paddingVertical: spacing.md },
});
