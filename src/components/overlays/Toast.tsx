import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { HEADER_HEIGHT, radii, spacing } from '@/assets/theme';
import { FadeIn } from '@/components/atoms/FadeIn';
import { Banner } from '@/components/molecules/Banner';

import type { ToastOptions } from './OverlayContext';

interface ToastProps {
  onDismiss: () => void;
  toast: ToastOptions;
}

const TOAST_DURATION_MS = 4000;

const TOAST_ICONS = {
  accent: Info,
  danger: CircleAlert,
  duress: Info,
  neutral: Info,
  success: CircleCheck,
  warning: CircleAlert,
};

export function Toast({ onDismiss, toast }: ToastProps): ReactElement {
  const { top } = useSafeAreaInsets();
  const { message, tone = 'success' } = toast;
  const dismissToast = useEffectEvent(onDismiss);
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => dismissToast(), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);
  return (
    <FadeIn
      offsetY={-spacing.md}
      role="status"
      style={[styles.toast, { top: top + HEADER_HEIGHT + spacing.sm }]}
    >
      <Banner icon={TOAST_ICONS[tone]} isFilled message={message} tone={tone} />
    </FadeIn>
  );
}

const styles = StyleSheet.create({
  // Taps pass through, so that the controls underneath keep working.
  toast: {
    borderRadius: radii.input,
    boxShadow: '0 6px 16px #00000059',
    left: spacing.lg,
    pointerEvents: 'none',
    position: 'absolute',
    right: spacing.lg,
  },
});
