import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/assets/theme';
import { Button } from '@/components/atoms/Button';
import { SectionLabel } from '@/components/atoms/SectionLabel';
import { Banner } from '@/components/molecules/Banner';
import { TextField } from '@/components/molecules/TextField';
import {
  getPositionValues,
  splitPosition,
  type PositionValues,
} from '@/hooks/admin/forms/fields';
import { useCurrentFix } from '@/hooks/admin/useCurrentFix';
import { useDevice } from '@/hooks/app/useRuntime';
import { formatDistance } from '@/utils/geography';

/** Half the distance at which a patrol's scan is flagged. */
const MAX_GOOD_ACCURACY_M = 25;
const MAX_COORDINATE_LENGTH = 48;

export function PositionFields<
  Values extends FieldValues & PositionValues,
  Output,
>({ control }: { control: Control<Values, unknown, Output> }): ReactElement {
  const lat = useController({ control, name: 'lat' as FieldPath<Values> });
  const lng = useController({ control, name: 'lng' as FieldPath<Values> });
  // The numeric keypad has no minus sign on iOS.
  const keyboardType =
    useDevice().config.platform === 'ios'
      ? 'numbers-and-punctuation'
      : 'numeric';
  const { isLocating, requestFix } = useCurrentFix();
  const [accuracyM, setAccuracyM] = useState<number | null>(null);

  function setPosition(position: PositionValues): void {
    lat.field.onChange(position.lat);
    lng.field.onChange(position.lng);
  }

  async function fillFromLocation(): Promise<void> {
    const fix = await requestFix();
    if (fix) {
      setPosition(getPositionValues(fix));
      setAccuracyM(fix.accuracyM);
    }
  }

  function renderField(label: string, controller: typeof lat): ReactElement {
    const { field, fieldState } = controller;
    return (
      <View style={styles.field}>
        <TextField
          autoCorrect={false}
          error={fieldState.error?.message}
          keyboardType={keyboardType}
          label={label}
          maxLength={MAX_COORDINATE_LENGTH}
          onChangeText={(text) => {
            const pastedPosition = splitPosition(text);
            setAccuracyM(null);
            if (pastedPosition) {
              setPosition(pastedPosition);
            } else {
              field.onChange(text);
            }
          }}
          value={field.value}
        />
      </View>
    );
  }

  return (
    <>
      <SectionLabel label="Position" />
      <Button
        icon={LocateFixed}
        isLoading={isLocating}
        label="Use my location"
        onPress={() => void fillFromLocation()}
        tone="accent"
        variant="outline"
      />
      <View style={styles.row}>
        {renderField('Latitude', lat)}
        {renderField('Longitude', lng)}
      </View>
      {accuracyM !== null &&
        (accuracyM <= MAX_GOOD_ACCURACY_M ? (
          <Banner
            icon={LocateFixed}
            message={`Accurate to ${formatDistance(accuracyM)}.`}
            tone="success"
          />
        ) : (
          <Banner
            icon={TriangleAlert}
            message={`Only accurate to ${formatDistance(accuracyM)}. Try again outdoors.`}
          />
        ))}
    </>
  );
}

const styles = StyleSheet.create({
  field: { flexBasis: 150, flexGrow: 1 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
});
