import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/atoms/Button';
import { ACTION_LABELS } from '@/data/labels/visitors';
import type { Visitor, VisitorAction } from '@/data/services/visitors';
import type { VisitorActions } from '@/hooks/visitors/useVisitorActions';

interface ActionButtonOptions {
  actions: VisitorActions;
  isInCard?: boolean;
  visitor: Visitor;
}

const BUTTON_ORDER: VisitorAction[] = [
  'reject',
  'approve',
  'check_in',
  'check_out',
];

/** Returns an array, because the screen's action bar lays out each child. */
export function renderActionButtons({
  actions,
  isInCard = false,
  visitor,
}: ActionButtonOptions): ReactElement[] {
  return BUTTON_ORDER.filter((action) =>
    visitor.allowedActions.includes(action),
  ).map((action) => (
    <Button
      accessibilityLabel={`${ACTION_LABELS[action]} ${visitor.name}`}
      isDisabled={actions.isOffline}
      isLoading={actions.isSubmitting(visitor, action)}
      key={action}
      label={ACTION_LABELS[action]}
      onPress={() => actions.startAction(visitor, action)}
      size={isInCard ? 'small' : 'regular'}
      style={isInCard && styles.cardButton}
      variant={
        action === 'reject' || (isInCard && action === 'check_out')
          ? 'outline'
          : 'fill'
      }
    />
  ));
}

const styles = StyleSheet.create({
  cardButton: { flexGrow: 1, minWidth: '45%' },
});
