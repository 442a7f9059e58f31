import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';

import { Banner } from '@/components/molecules/Banner';
import { INSTRUCTIONS } from '@/data/labels/alerts';
import { useAppDispatch, useAppSelector } from '@/hooks/app/useStore';
import {
  dismissAllClear,
  openEmergencyNotice,
  selectClearedEmergency,
  selectEmergency,
} from '@/store/slices/emergency';

import { INSTRUCTION_ICONS } from './appearance';

export function EmergencyBanner(): ReactElement | null {
  const dispatch = useAppDispatch();
  const emergency = useAppSelector(selectEmergency);
  const clearedEmergency = useAppSelector(selectClearedEmergency);
  if (emergency) {
    return (
      <Banner
        icon={INSTRUCTION_ICONS[emergency.instruction]}
        isFilled
        message={`Emergency at ${emergency.siteName}`}
        onPress={() => dispatch(openEmergencyNotice())}
        title={INSTRUCTIONS[emergency.instruction].title}
        tone="danger"
      />
    );
  }
  return (
    clearedEmergency && (
      <Banner
        actionLabel="Dismiss"
        icon={ShieldCheck}
        isFilled
        message={`The emergency at ${clearedEmergency.siteName} is over`}
        onPress={() => dispatch(dismissAllClear())}
        title="All clear"
        tone="success"
      />
    )
  );
}
