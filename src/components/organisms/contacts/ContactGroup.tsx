import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_LABEL_FONT_SCALE, spacing } from '@/assets/theme';
import { AppText } from '@/components/atoms/AppText';
import { IconCircle } from '@/components/atoms/IconCircle';
import { Touchable } from '@/components/atoms/Touchable';
import { RowGroup } from '@/components/molecules/RowGroup';
import { SERVICE_LABELS } from '@/data/labels/contacts';
import type { EmergencyContact } from '@/data/services/contacts';
import { useDialler } from '@/hooks/app/useDialler';

import { SERVICE_APPEARANCES } from './appearance';

export function ContactGroup({
  contacts,
}: {
  contacts: EmergencyContact[];
}): ReactElement {
  const dialNumber = useDialler();
  return (
    <RowGroup>
      {contacts.map(({ id, label, number, service }) => (
        <Touchable
          key={id}
          label={`Call ${number}, ${label}, ${SERVICE_LABELS[service]}`}
          onPress={() => dialNumber(number)}
          style={styles.row}
        >
          <IconCircle {...SERVICE_APPEARANCES[service]} size={44} />
          <View style={styles.text}>
            <AppText
              isTabular
              maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
              variant="header"
            >
              {number}
            </AppText>
            <AppText maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}>
              {label}
            </AppText>
            <AppText
              color="textSecondary"
              maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
              variant="metadata"
            >
              {SERVICE_LABELS[service]}
            </AppText>
          </View>
          <IconCircle icon={Phone} />
        </Touchable>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  text: { flex: 1, gap: 2 },
});
