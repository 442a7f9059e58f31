import Printer from 'lucide-react-native/icons/printer';
import { useState, type ReactElement } from 'react';

import { OptionSheet } from '@/components/organisms/OptionSheet';
import { useQrSheet } from '@/hooks/admin/useQrSheet';
import { useAppSelector } from '@/hooks/app/useStore';
import { useDefaultSiteId } from '@/hooks/forms/useDefaultSiteId';
import { selectSites } from '@/store/selectors';

import { ProgressRow } from './ProgressRow';

/** Shares a site's printable codes. Without `siteId`, it asks which of several sites. */
export function QrSheetRow({ siteId }: { siteId?: string }): ReactElement {
  const sites = useAppSelector(selectSites);
  const defaultSiteId = useDefaultSiteId(siteId);
  const { isPreparing, shareSheet } = useQrSheet();
  const [isChoosing, setIsChoosing] = useState(false);

  function shareOrChoose(id: string): void {
    const site = sites.find((candidate) => candidate.id === id);
    if (site) {
      shareSheet(site);
    } else {
      setIsChoosing(true);
    }
  }

  return (
    <>
      <ProgressRow
        icon={Printer}
        isLoading={isPreparing}
        onPress={() => shareOrChoose(defaultSiteId)}
        subtitle={
          isPreparing ? 'Preparing the sheet' : "A site's codes as a PDF"
        }
        title="Print QR codes"
      />
      <OptionSheet
        emptyHint="Add a site first."
        isOpen={isChoosing}
        label="Print which site's codes?"
        onChange={shareOrChoose}
        onClose={() => setIsChoosing(false)}
        options={sites.map(({ id, name }) => ({ label: name, value: id }))}
        value={null}
      />
    </>
  );
}
