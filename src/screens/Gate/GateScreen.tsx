import ScanLine from 'lucide-react-native/icons/scan-line';
import Search from 'lucide-react-native/icons/search';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useRef, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { AppText } from '@/components/atoms/AppText';
import { Button } from '@/components/atoms/Button';
import { IconButton } from '@/components/atoms/IconButton';
import { Banner } from '@/components/molecules/Banner';
import { SegmentedControl } from '@/components/molecules/SegmentedControl';
import { TextField } from '@/components/molecules/TextField';
import { DIRECTION_APPEARANCES } from '@/components/organisms/gate/appearance';
import { PlateCameraPanel } from '@/components/organisms/gate/PlateCameraPanel';
import { PlateField } from '@/components/organisms/gate/PlateField';
import { PlateSuggestions } from '@/components/organisms/gate/PlateSuggestions';
import { SelectField } from '@/components/organisms/SelectField';
import { Screen } from '@/components/templates/Screen';
import { DIRECTION_LABELS } from '@/data/labels/gate';
import { MAX_NOTE_LENGTH } from '@/data/services/gate';
import type { PhotoCameraHandle } from '@/device/camera';
import { useGateForm } from '@/hooks/gate/useGateForm';
import { useIsConfirmInline } from '@/hooks/gate/useIsConfirmInline';
import { usePlateCapture } from '@/hooks/gate/usePlateCapture';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';

const DIRECTION_OPTIONS = (['entry', 'exit'] as const).map((value) => ({
  icon: DIRECTION_APPEARANCES[value].icon,
  label: DIRECTION_LABELS[value],
  value,
}));

export function GateScreen(): ReactElement {
  const navigation = useAppNavigation();
  const form = useGateForm();
  const { currentSiteName, direction, draft, updateDraft, warning } = form;
  const cameraRef = useRef<PhotoCameraHandle>(null);
  const camera = usePlateCapture(cameraRef, form.applyCapture);
  const isConfirmInline = useIsConfirmInline();
  const isDoubtful = draft.unconfirmedReading !== null;
  const isPlateEmpty = draft.plateText === '';
  const isScanNext =
    isPlateEmpty &&
    draft.capture === null &&
    (camera.status === 'ready' || camera.status === 'checking');

  function changePlate(plateText: string): void {
    updateDraft({ plateText, unconfirmedReading: null });
  }

  function renderMainAction(): ReactElement {
    if (isScanNext) {
      return (
        <Button
          icon={ScanLine}
          isLoading={camera.isReading}
          label="Scan plate"
          onPress={() => void camera.readPlate()}
        />
      );
    }
    if (isDoubtful && !isConfirmInline) {
      return (
        <Button
          label="Confirm plate"
          onPress={() => changePlate(draft.plateText)}
        />
      );
    }
    return (
      <Button
        isDisabled={isDoubtful}
        isLoading={form.isSaving || camera.isReading}
        label={`Save ${direction}`}
        onPress={() => void form.submitForm()}
      />
    );
  }

  return (
    <Screen
      actions={renderMainAction()}
      headerRight={
        <IconButton
          icon={Search}
          label="Search vehicles"
          onPress={() => navigation.navigate('VehicleSearch')}
        />
      }
      title="Gate"
    >
      {currentSiteName === undefined && (
        <SelectField
          {...form.siteField}
          emptyHint="Your admin hasn't added any sites yet."
          label="Site"
          placeholder="Choose a site"
        />
      )}
      <PlateCameraPanel
        camera={camera}
        cameraRef={cameraRef}
        capture={draft.capture}
        hasShutterButton={!isScanNext}
        isDoubtful={isDoubtful}
        onRetake={form.discardCapture}
      />
      <PlateField
        error={form.plateError}
        hasConfirmButton={isConfirmInline}
        hint={
          isPlateEmpty && draft.capture?.reading.plate === null
            ? "Couldn't read a plate. Type it, or retake the photo."
            : undefined
        }
        onBlur={() =>
          // A partial plate is no mistake while there is a vehicle to choose.
          updateDraft({
            isPlateTouched: !isPlateEmpty && form.suggestedPlates.length === 0,
          })
        }
        onChange={changePlate}
        unconfirmedReading={draft.unconfirmedReading}
        value={draft.plateText}
      />
      <PlateSuggestions
        onChoose={(plate) => {
          Keyboard.dismiss();
          changePlate(plate);
        }}
        plates={form.suggestedPlates}
      />
      <SegmentedControl
        label="Direction"
        onChange={(chosenDirection) => updateDraft({ chosenDirection })}
        options={DIRECTION_OPTIONS}
        value={direction}
      />
      {warning && <Banner icon={TriangleAlert} {...warning} />}
      <TextField
        isOptional
        label="Note"
        maxLength={MAX_NOTE_LENGTH}
        multiline
        onChangeText={(note) => updateDraft({ note })}
        value={draft.note}
      />
      {currentSiteName !== undefined && (
        <AppText color="textSecondary" variant="metadata">
          Logging at {currentSiteName}
        </AppText>
      )}
    </Screen>
  );
}
