import Printer from 'lucide-react-native/icons/printer';
import { useState, type ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { useTheme } from '@/assets/theme';
import { ListRow } from '@/components/molecules/ListRow';
import { OptionSheet } from '@/components/organisms/OptionSheet';
import { useDefaultSiteId } from '@/hooks/admin/useDefaultSiteId';
import { useQrSheet } from '@/hooks/admin/useQrSheet';
import { useAppSelector } from '@/hooks/app/useStore';
import { selectSites } from '@/store/selectors';

/** Shares a site's printable codes. Without `siteId`, it asks which of several sites. */
export function QrSheetRow({ siteId }: { siteId?: string }): ReactElement {
  const { colors } = useTheme();
  const sites = useAppSelector(selectSites);
  const defaultSiteId = useDefaultSiteId(siteId);
  const { isPreparing, shareSheet } = useQrSheet();
  const [isChoosing, setIsChoosing] = useState(false);

  function shareOrChoose(id: string): void {
    const site = sites.find((candidate) => candidate.id === id);
    if (!site) {
      setIsChoosing(true);
    } else if (!isPreparing) {
      shareSheet(site);
    }
  }

  return (
    <>
      <ListRow
        accessibilityLabel="Print QR codes"
        icon={Printer}
        onPress={() => shareOrChoose(defaultSiteId)}
        subtitle={
          isPreparing ? 'Preparing the sheet' : "A site's codes as a PDF"
        }
        title="Print QR codes"
        trailing={
          isPreparing ? <ActivityIndicator color={colors.accent} /> : undefined
        }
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
