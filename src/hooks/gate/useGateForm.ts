import { useState } from 'react';
import { Keyboard } from 'react-native';

import type { Option } from '@/components/molecules/option';
import { getLikelyDirection } from '@/data/gateMovements';
import { getSequenceWarning, type SequenceWarning } from '@/data/labels/gate';
import type { GateDirection } from '@/data/services/gate';
import { useNow } from '@/hooks/app/useNow';
import { useAppSelector } from '@/hooks/app/useStore';
import { useDiscardGuard } from '@/hooks/forms/useDiscardGuard';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { selectCurrentSite, selectSites } from '@/store/selectors';
import {
  normalisePlate,
  PLATE_RULE_MESSAGE,
} from '@/utils/plateReading/plateText';

import { useGateDraft, type GateDraftControls } from './useGateDraft';
import { useLastMovement } from './useLastMovement';
import { useSaveGateEvent } from './useSaveGateEvent';
import { useSimilarPlates } from './useSimilarPlates';

interface GateForm extends GateDraftControls {
  currentSiteName: string | undefined;
  direction: GateDirection;
  isSaving: boolean;
  plateError: string | undefined;
  /** For a user without a current site, which cannot be set offline. */
  siteField: {
    error: string | undefined;
    onChange: (siteId: string) => void;
    options: Option<string>[];
    value: string | null;
  };
  submitForm: () => Promise<void>;
  /** Vehicles inside that the officer may mean, while the plate is not a known one. */
  suggestedPlates: string[];
  warning: SequenceWarning | null;
}

export function useGateForm(): GateForm {
  const navigation = useAppNavigation();
  const now = useNow();
  const sites = useAppSelector(selectSites);
  const currentSite = useAppSelector(selectCurrentSite);
  const [chosenSiteId, setChosenSiteId] = useState<string>();
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const controls = useGateDraft();
  const { isSaving, saveEvent } = useSaveGateEvent();

  const { capture, chosenDirection, isPlateTouched, note, plateText } =
    controls.draft;
  const plate = normalisePlate(plateText);
  const siteId = currentSite?.id ?? chosenSiteId;
  const lastMovement = useLastMovement(plate);
  const direction = chosenDirection ?? getLikelyDirection(lastMovement, siteId);
  const similarPlates = useSimilarPlates(plateText, siteId);
  useDiscardGuard(capture !== null || plateText !== '' || note !== '');

  async function submitForm(): Promise<void> {
    Keyboard.dismiss();
    setHasSubmitted(true);
    if (plate === null || siteId === undefined) {
      controls.updateDraft({ isPlateTouched: true });
      return;
    }
    // The queued event would otherwise reverse the likely direction on screen.
    controls.updateDraft({ chosenDirection: direction });
    const ocrText = capture?.ocrText ?? null;
    const isSaved = await saveEvent(
      { direction, note: note.trim() || null, ocrText, plate, siteId },
      capture?.photo,
    );
    if (isSaved) {
      controls.clearDraft();
      navigation.navigate('VehicleHistory', { isAfterSave: true, plate });
    }
  }

  return {
    ...controls,
    currentSiteName: currentSite?.name,
    direction,
    isSaving,
    plateError:
      isPlateTouched && plate === null ? PLATE_RULE_MESSAGE : undefined,
    siteField: {
      error: hasSubmitted && !siteId ? "Choose the site you're at." : undefined,
      onChange: setChosenSiteId,
      options: sites.map(({ id, name }) => ({ label: name, value: id })),
      value: siteId ?? null,
    },
    submitForm,
    suggestedPlates: lastMovement ? [] : similarPlates,
    warning: isSaving
      ? null
      : getSequenceWarning({ direction, siteId }, lastMovement, now),
  };
}
