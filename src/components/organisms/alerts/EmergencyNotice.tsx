import type { ReactElement } from 'react';

import { AppText } from '@/components/atoms/AppText';
import { Button } from '@/components/atoms/Button';
import { Card } from '@/components/atoms/Card';
import { HaloIcon } from '@/components/atoms/HaloIcon';
import { ActionRow } from '@/components/molecules/ActionRow';
import { INSTRUCTIONS } from '@/data/labels/alerts';
import type { Emergency } from '@/data/services/alerts';
import { useAppDispatch } from '@/hooks/app/useStore';
import { closeEmergencyNotice } from '@/store/slices/emergency';
import { joinDetails } from '@/utils/text';
import { formatClockTime } from '@/utils/time';

import { INSTRUCTION_ICONS } from './appearance';
import { FullScreenNotice } from './FullScreenNotice';
import { NoticeHeading } from './NoticeHeading';

export function EmergencyNotice({
  emergency: { instruction, siteName, startedAt },
}: {
  emergency: Emergency;
}): ReactElement {
  const dispatch = useAppDispatch();
  const { detail, title } = INSTRUCTIONS[instruction];
  const closeNotice = (): void => void dispatch(closeEmergencyNotice());
  return (
    <FullScreenNotice
      actions={
        <ActionRow>
          <Button
            label="I understand"
            onPress={closeNotice}
            variant="inverse"
          />
        </ActionRow>
      }
      illustration={
        <HaloIcon
          icon={INSTRUCTION_ICONS[instruction]}
          isInverse
          isPulsing
          tone="danger"
        />
      }
      isUrgent
      label="Site emergency"
      onClose={closeNotice}
    >
      <NoticeHeading
        category="SITE EMERGENCY"
        subtitle={joinDetails(siteName, `since ${formatClockTime(startedAt)}`)}
        title={title}
      />
      <Card>
        <AppText isCentered variant="header">
          {detail}
        </AppText>
      </Card>
      <AppText color="textSecondary" isCentered>
        You will get the all-clear here when it is over.
      </AppText>
    </FullScreenNotice>
  );
}
