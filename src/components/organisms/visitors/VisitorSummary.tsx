import Briefcase from 'lucide-react-native/icons/briefcase';
import Calendar from 'lucide-react-native/icons/calendar';
import MapPin from 'lucide-react-native/icons/map-pin';
import Phone from 'lucide-react-native/icons/phone';
import User from 'lucide-react-native/icons/user';
import type { ReactElement } from 'react';

import { Card } from '@/components/atoms/Card';
import { Banner } from '@/components/molecules/Banner';
import { ListRow } from '@/components/molecules/ListRow';
import { RowGroup } from '@/components/molecules/RowGroup';
import { describeVisitTime } from '@/data/labels/visitors';
import type { Visitor } from '@/data/services/visitors';
import { useDialler } from '@/hooks/app/useDialler';
import { useNow } from '@/hooks/app/useNow';
import { formatClockTime, formatDate } from '@/utils/time';

import { STATUS_BADGES } from './appearance';
import { VisitorHeading } from './VisitorHeading';

export function VisitorSummary({
  visitor,
}: {
  visitor: Visitor;
}): ReactElement {
  const dialNumber = useDialler();
  const now = useNow();
  const { expectedAt, phone, status } = visitor;
  // While the visitor is awaited, the heading already gives the expected time.
  const hasExpectedRow =
    !visitor.isWalkIn && status !== 'pending' && status !== 'approved';
  return (
    <>
      <Card>
        <VisitorHeading
          name={visitor.name}
          subtitle={describeVisitTime(visitor, now)}
          titleVariant="header"
        />
        {visitor.rejectReason !== null && (
          <Banner
            icon={STATUS_BADGES.rejected.icon}
            message={visitor.rejectReason}
            title={`Rejected by ${visitor.actedByName}`}
            tone="danger"
          />
        )}
      </Card>
      <RowGroup>
        <ListRow icon={User} subtitle="Host" title={visitor.host} />
        <ListRow icon={Briefcase} subtitle="Purpose" title={visitor.purpose} />
        <ListRow icon={MapPin} subtitle="Site" title={visitor.siteName} />
        {hasExpectedRow && (
          <ListRow
            icon={Calendar}
            subtitle="Expected"
            title={`${formatDate(expectedAt, now)}, ${formatClockTime(expectedAt)}`}
          />
        )}
        {phone !== '' && (
          <ListRow
            icon={Phone}
            onPress={() => dialNumber(phone)}
            subtitle="Call the visitor"
            title={phone}
          />
        )}
      </RowGroup>
    </>
  );
}
