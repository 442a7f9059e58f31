import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/assets/theme';
import { AppText } from '@/components/atoms/AppText';
import { Button } from '@/components/atoms/Button';
import { SectionLabel } from '@/components/atoms/SectionLabel';
import { Banner } from '@/components/molecules/Banner';
import { TextField } from '@/components/molecules/TextField';
import type { Site } from '@/data/services/sites';
import {
  getPositionValues,
  parsePosition,
  splitPosition,
  type PositionValues,
} from '@/hooks/admin/forms/position';
import { useCurrentFix } from '@/hooks/admin/useCurrentFix';
import { useDevice } from '@/hooks/app/useRuntime';
import type { ValueProps } from '@/hooks/forms/useField';
import { formatDistance, getBearing } from '@/utils/geography';

/** Half the distance at which a patrol's scan is flagged. */
const MAX_GOOD_ACCURACY_M = 25;
/** Beyond this, a swapped pair or a missing minus sign is likelier than a large site. */
const MAX_SITE_DISTANCE_M = 10_000;
const MAX_COORDINATE_LENGTH = 48;

interface PositionFieldsProps {
  lat: ValueProps<string>;
  lng: ValueProps<string>;
  /** The site that the position should be near. */
  site?: Site;
}

export function PositionFields({
  lat,
  lng,
  site,
}: PositionFieldsProps): ReactElement {
  // The numeric keypad has no minus sign on iOS.
  const keyboardType =
    useDevice().config.platform === 'ios'
      ? 'numbers-and-punctuation'
      : 'numeric';
  const { isLocating, requestFix } = useCurrentFix();
  const [accuracyM, setAccuracyM] = useState<number | null>(null);
  const position = parsePosition({ lat: lat.value, lng: lng.value });
  const siteDistanceM =
    site && position ? getBearing(site, position).distanceM : 0;

  function setPosition(values: PositionValues): void {
    lat.onChange(values.lat);
    lng.onChange(values.lng);
  }

  function fillFromPair(text: string): void {
    const values = splitPosition(text);
    if (values) {
      setPosition(values);
    }
  }

  async function fillFromLocation(): Promise<void> {
    const fix = await requestFix();
    if (fix) {
      setPosition(getPositionValues(fix));
      setAccuracyM(fix.accuracyM);
    }
  }

  function renderField(label: string, field: ValueProps<string>): ReactElement {
    return (
      <View style={styles.field}>
        <TextField
          autoCorrect={false}
          error={field.error}
          keyboardType={keyboardType}
          label={label}
          maxLength={MAX_COORDINATE_LENGTH}
          onBlur={() => fillFromPair(field.value)}
          onChangeText={(text) => {
            setAccuracyM(null);
            field.onChange(text);
            // A typed pair is incomplete until the field loses focus.
            const isPasted = Math.abs(text.length - field.value.length) > 1;
            if (isPasted) {
              fillFromPair(text);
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
      {position === null && (
        <AppText color="textSecondary" variant="metadata">
          Or paste both from a map app into either field.
        </AppText>
      )}
      {site && siteDistanceM > MAX_SITE_DISTANCE_M && (
        <Banner
          icon={TriangleAlert}
          message="Check the coordinates. A scan made away from them is flagged."
          title={`${formatDistance(siteDistanceM)} from ${site.name}`}
        />
      )}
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
