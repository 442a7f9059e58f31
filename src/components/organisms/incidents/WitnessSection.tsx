import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type ReactElement, type ReactNode } from 'react';

import { SectionLabel } from '@/components/atoms/SectionLabel';
import { ListRow } from '@/components/molecules/ListRow';
import { RowGroup } from '@/components/molecules/RowGroup';
import { INCIDENT_LIMITS, type NewWitness } from '@/data/services/incidents';

import { WitnessSheet } from './WitnessSheet';

interface WitnessSectionProps {
  canAdd: boolean;
  /** One row for each witness. */
  children: ReactNode[];
  isDraft?: boolean;
  onAdd: (witness: NewWitness) => unknown;
}

export function WitnessSection({
  canAdd,
  children: rows,
  isDraft = false,
  onAdd,
}: WitnessSectionProps): ReactElement | null {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { witnessCount: maxCount } = INCIDENT_LIMITS;
  if (rows.length === 0 && !canAdd) {
    return null;
  }
  return (
    <>
      <SectionLabel count={rows.length || undefined} label="Witnesses" />
      <RowGroup>
        {rows}
        {canAdd &&
          (rows.length < maxCount ? (
            <ListRow
              icon={UserPlus}
              onPress={() => setIsSheetOpen(true)}
              title="Add a witness"
              trailing={null}
            />
          ) : (
            <ListRow
              icon={UserPlus}
              title={`An incident can have up to ${maxCount} witnesses`}
              tone="neutral"
            />
          ))}
      </RowGroup>
      <WitnessSheet
        isDraft={isDraft}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        onSave={onAdd}
      />
    </>
  );
}
