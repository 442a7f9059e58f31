import type { ReactElement } from 'react';

import { OptionSheet } from '@/components/organisms/OptionSheet';
import { useUser } from '@/hooks/account/useUser';
import { useAppSelector } from '@/hooks/app/useStore';
import { selectSites } from '@/store/selectors';

interface SiteSheetProps {
  isOpen: boolean;
  onChange: (siteId: string) => void;
  onClose: () => void;
}

export function SiteSheet(props: SiteSheetProps): ReactElement {
  const { currentSiteId, role } = useUser();
  const sites = useAppSelector(selectSites);
  return (
    <OptionSheet
      emptyHint={
        role === 'admin'
          ? 'Add your first site under Admin.'
          : "Your admin hasn't added any sites yet."
      }
      label="Where are you today?"
      options={sites.map(({ id, name, state }) => ({
        description: state,
        label: name,
        value: id,
      }))}
      value={currentSiteId}
      {...props}
    />
  );
}
