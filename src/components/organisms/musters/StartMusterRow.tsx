import BellRing from 'lucide-react-native/icons/bell-ring';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactElement } from 'react';

import { Banner } from '@/components/molecules/Banner';
import { ListRow } from '@/components/molecules/ListRow';
import { INSTRUCTIONS } from '@/data/labels/alerts';
import type { AlertDetail } from '@/data/services/alerts';
import { useAppSelector } from '@/hooks/app/useStore';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { selectOpenMusters } from '@/store/slices/musters';

import { StartMusterSheet } from './StartMusterSheet';

interface StartMusterRowProps {
  alert: AlertDetail;
  siteId: string;
}

/** Starts a muster at an escalated alert's site, or opens the one under way there. */
export function StartMusterRow({
  alert: { instruction, raiserName, siteName, type },
  siteId,
}: StartMusterRowProps): ReactElement {
  const navigation = useAppNavigation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const muster = useAppSelector(selectOpenMusters).find(
    (item) => item.siteId === siteId,
  );
  return (
    <>
      <ListRow
        icon={ClipboardCheck}
        onPress={() =>
          muster
            ? navigation.navigate('MusterDetail', { musterId: muster.id })
            : setIsSheetOpen(true)
        }
        subtitle="See who may still be inside"
        title={muster ? 'Open the muster' : 'Start a muster'}
        tone="warning"
      />
      {isSheetOpen && (
        <StartMusterSheet
          onClose={() => setIsSheetOpen(false)}
          sites={[{ id: siteId, name: siteName ?? 'the site' }]}
        >
          {(instruction === 'lock_down' || instruction === 'shelter') && (
            <Banner
              icon={TriangleAlert}
              message={`The site has been told: ${INSTRUCTIONS[instruction].title}. Only start once it is safe to move.`}
            />
          )}
          {type === 'duress' && (
            <Banner
              icon={BellRing}
              message={`${raiserName}'s phone will get the same notification as everyone's.`}
              tone="duress"
            />
          )}
        </StartMusterSheet>
      )}
    </>
  );
}
