import CircleCheck from 'lucide-react-native/icons/circle-check';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import MapPin from 'lucide-react-native/icons/map-pin';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ComponentProps, ReactElement } from 'react';

import { Button } from '@/components/atoms/Button';
import { Card } from '@/components/atoms/Card';
import { Banner } from '@/components/molecules/Banner';
import { Hero } from '@/components/molecules/Hero';
import { ListRow } from '@/components/molecules/ListRow';
import { StaleBanner } from '@/components/molecules/StaleBanner';
import { QrScannerPanel } from '@/components/organisms/QrScannerPanel';
import type { ListState } from '@/components/templates/ListScreen';
import { Screen } from '@/components/templates/Screen';
import { describeStart } from '@/data/labels/musters';
import type { Muster } from '@/data/services/musters';
import { useOwnCheckIn, type OwnCheckIn } from '@/hooks/musters/useOwnCheckIn';
import { formatExactTime } from '@/utils/time';

function getOutcome(
  { checkedInAt, checkInMethod, closedAt }: Muster,
  status: OwnCheckIn['status'],
): ComponentProps<typeof Hero> {
  if (checkedInAt !== null) {
    const action =
      checkInMethod === 'supervisor'
        ? 'A supervisor marked you present'
        : 'You checked in';
    const advice = closedAt
      ? 'The muster has closed.'
      : 'Stay at the assembly point until you are told to leave.';
    return {
      icon: CircleCheck,
      message: `${action} at ${formatExactTime(checkedInAt)}. ${advice}`,
      title: closedAt ? 'You were present' : "You're checked in",
      tone: 'success',
    };
  }
  if (status === 'sending') {
    return {
      icon: CloudUpload,
      message: 'Stay at the assembly point.',
      title: 'Checking you in',
      tone: 'accent',
    };
  }
  if (status === 'unsent') {
    return {
      icon: CloudOff,
      message:
        "Your check-in is saved and goes when you're back online. Until then you show as missing, so tell a supervisor that you're here.",
      title: 'Not sent yet',
      tone: 'warning',
    };
  }
  return {
    icon: ClipboardCheck,
    message: "You weren't checked in. Tell a supervisor where you are.",
    title: 'This muster has closed',
    tone: 'neutral',
  };
}

export function CheckInView({
  muster,
  state,
}: {
  muster: Muster;
  state: ListState;
}): ReactElement {
  const { checkIn, errorMessage, isSaving, status } = useOwnCheckIn(muster);
  const canCheckIn =
    status === 'absent' && muster.allowedActions.includes('check_in');
  return (
    <Screen
      actions={
        canCheckIn && (
          <Button
            isLoading={isSaving}
            label="I'm at the assembly point"
            onPress={() => checkIn()}
          />
        )
      }
      isRefreshing={state.isRefreshing}
      onRefresh={state.onRefresh}
      title="Muster"
    >
      {state.staleSince !== undefined && (
        <StaleBanner isOffline={state.isOffline} updatedAt={state.staleSince} />
      )}
      {canCheckIn ? (
        <>
          {errorMessage !== undefined && (
            <Banner icon={TriangleAlert} message={errorMessage} tone="danger" />
          )}
          <Card tone="warning">
            <ListRow
              icon={ClipboardCheck}
              isFlush
              subtitle="Once you are there, scan its code or tap the button."
              title="Go to the assembly point"
              titleVariant="header"
              tone="warning"
            />
          </Card>
          <QrScannerPanel
            codeLabel="Assembly point code"
            hint="Scan the assembly point code"
            isPaused={isSaving}
            onCode={checkIn}
          />
        </>
      ) : (
        <Hero {...getOutcome(muster, status)} />
      )}
      <Card>
        <ListRow
          icon={MapPin}
          isFlush
          subtitle={describeStart(muster)}
          title={muster.siteName}
        />
      </Card>
    </Screen>
  );
}
