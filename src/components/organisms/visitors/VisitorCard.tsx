import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_LABEL_FONT_SCALE, spacing } from '@/assets/theme';
import { AppText } from '@/components/atoms/AppText';
import { Badge } from '@/components/atoms/Badge';
import { Card } from '@/components/atoms/Card';
import { Icon } from '@/components/atoms/Icon';
import { Touchable } from '@/components/atoms/Touchable';
import { describeVisitTime } from '@/data/labels/visitors';
import type { Visitor } from '@/data/services/visitors';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import type { VisitorActions } from '@/hooks/visitors/useVisitorActions';

import { getVisitorBadge } from './appearance';
import { renderActionButtons } from './renderActionButtons';
import { VisitorHeading } from './VisitorHeading';

interface VisitorCardProps {
  /** Adds the visitor's allowed actions as buttons. */
  actions?: VisitorActions;
  now: number;
  visitor: Visitor;
}

export function VisitorCard({
  actions,
  now,
  visitor,
}: VisitorCardProps): ReactElement {
  const navigation = useAppNavigation();
  const badge = getVisitorBadge(visitor);
  // On one line, a right-to-left host name would absorb a number that starts the purpose.
  const details = [`Visiting ${visitor.host}`, visitor.purpose];
  const timeText = describeVisitTime(visitor, now);
  const buttons = actions
    ? renderActionButtons({ actions, isInCard: true, visitor })
    : [];
  return (
    <Card>
      <Touchable
        label={[visitor.name, ...details, badge.label, timeText].join(', ')}
        onPress={() =>
          navigation.navigate('VisitorDetail', {
            summary: visitor,
            visitorId: visitor.id,
          })
        }
        style={styles.summary}
      >
        <VisitorHeading
          name={visitor.name}
          subtitle={details.join('\n')}
          trailing={
            <Icon color="textSecondary" icon={ChevronRight} size={18} />
          }
        />
        <View style={styles.row}>
          <Badge {...badge} />
          <AppText
            color="textSecondary"
            maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
            style={styles.time}
            variant="metadata"
          >
            {timeText}
          </AppText>
        </View>
      </Touchable>
      {buttons.length > 0 && <View style={styles.row}>{buttons}</View>}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
  },
  summary: { gap: spacing.md },
  time: { flexShrink: 1 },
});
