import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { radii, spacing } from '@/assets/theme';
import { AppText } from '@/components/atoms/AppText';
import { SectionLabel } from '@/components/atoms/SectionLabel';
import { RowGroup } from '@/components/molecules/RowGroup';
import { formatQrValue } from '@/data/labels/admin';
import { adminApi, type RecordKey } from '@/data/services/admin';

import { ConfirmedActionRow } from './ConfirmedActionRow';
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
  const [replaceCode] = adminApi.useReplaceCodeMutation();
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
        <ConfirmedActionRow
          confirmation={{
            confirmLabel: 'Replace',
            message:
              "The printed code stops working. You'll need to print the new one and put it up.",
            title: 'Replace this code?',
          }}
          icon={RefreshCw}
          onConfirm={() => replaceCode(recordKey).unwrap()}
          subtitle="If it has been copied or stolen"
          successMessage="Code replaced. Print the new one."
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
