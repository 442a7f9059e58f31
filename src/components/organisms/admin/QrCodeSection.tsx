import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { radii, spacing } from '@/assets/theme';
import { AppText } from '@/components/atoms/AppText';
import { SectionLabel } from '@/components/atoms/SectionLabel';
import { ListRow } from '@/components/molecules/ListRow';
import { RowGroup } from '@/components/molecules/RowGroup';
import { useConfirm } from '@/components/overlays/useConfirm';
import { useToast } from '@/components/overlays/useToast';
import { formatQrValue } from '@/data/labels/admin';
import { adminApi, type RecordKey } from '@/data/services/admin';
import { useErrorToast } from '@/hooks/data/useErrorToast';

import { QrSheetRow } from './QrSheetRow';

interface QrCodeSectionProps {
  label: string;
  recordKey: RecordKey;
  siteId: string;
  value: string;
}

export function QrCodeSection({
  label,
  recordKey,
  siteId,
  value,
}: QrCodeSectionProps): ReactElement {
  const confirm = useConfirm();
  const displayToast = useToast();
  const displayError = useErrorToast();
  const [replaceCode] = adminApi.useReplaceCodeMutation();

  async function confirmAndReplace(): Promise<void> {
    const isConfirmed = await confirm({
      confirmLabel: 'Replace',
      icon: RefreshCw,
      message:
        "The printed code stops working. You'll need to print the new one and put it up.",
      title: 'Replace this code?',
      tone: 'danger',
    });
    if (isConfirmed) {
      await replaceCode(recordKey).unwrap();
      displayToast({ message: 'Code replaced. Print the new one.' });
    }
  }

  return (
    <>
      <SectionLabel label={label} />
      <RowGroup>
        <View style={styles.code}>
          <View accessible aria-label="QR code" role="img" style={styles.image}>
            <QRCode ecl="H" quietZone={24} size={148} value={value} />
          </View>
          <AppText isCentered isTabular selectable variant="header">
            {formatQrValue(value)}
          </AppText>
        </View>
        <QrSheetRow siteId={siteId} />
        <ListRow
          accessibilityLabel="Replace code"
          icon={RefreshCw}
          onPress={() => void confirmAndReplace().catch(displayError)}
          subtitle="If it has been copied or stolen"
          title="Replace code"
        />
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  code: { alignItems: 'center', gap: spacing.md, paddingVertical: spacing.lg },
  image: { borderRadius: radii.input, overflow: 'hidden' },
});
