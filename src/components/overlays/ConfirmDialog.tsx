import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/assets/theme';
import { AppText } from '@/components/atoms/AppText';
import { Button } from '@/components/atoms/Button';
import { IconCircle } from '@/components/atoms/IconCircle';
import { useIsCompactHeight } from '@/hooks/app/useIsCompactHeight';

import type { ConfirmOptions } from './OverlayContext';
import { SheetSurface } from './SheetSurface';

interface ConfirmDialogProps extends ConfirmOptions {
  onResult: (isConfirmed: boolean) => void;
}

export function ConfirmDialog({
  cancelLabel = 'Cancel',
  confirmLabel,
  details = [],
  icon = CircleAlert,
  isTitleLarge,
  message,
  onResult,
  title,
  tone = 'accent',
}: ConfirmDialogProps): ReactElement {
  const isCompact = useIsCompactHeight();
  const cancelDialog = (): void => {
    onResult(false);
  };
  return (
    <SheetSurface
      actions={[
        cancelLabel !== null && (
          <Button
            key="cancel"
            label={cancelLabel}
            onPress={cancelDialog}
            variant="outline"
          />
        ),
        <Button
          key="confirm"
          label={confirmLabel}
          onPress={() => {
            onResult(true);
          }}
          tone={tone === 'warning' ? 'accent' : tone}
        />,
      ]}
      isTitleHidden
      onClose={cancelDialog}
      role="alertdialog"
      title={title}
    >
      {!isCompact && <IconCircle icon={icon} size={48} tone={tone} />}
      <View style={styles.text}>
        <AppText role="heading" variant={isTitleLarge ? 'display' : 'header'}>
          {title}
        </AppText>
        <AppText color="textSecondary">{message}</AppText>
        {details.map((detail, index) => (
          <AppText key={index}>{`•  ${detail}`}</AppText>
        ))}
      </View>
    </SheetSurface>
  );
}

const styles = StyleSheet.create({
  text: { gap: spacing.sm },
});
