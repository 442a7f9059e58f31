import { useEffect, useEffectEvent, useState } from 'react';

import type { GateDirection } from '@/data/services/gate';
import { useDevice } from '@/hooks/app/useRuntime';
import { ignoreError } from '@/utils/async';
import type { PlateReading } from '@/utils/plateReading/extractPlate';
import { normalisePlate } from '@/utils/plateReading/plateText';

import type { PlateCapture } from './usePlateCapture';

interface GateDraft {
  capture: PlateCapture | null;
  /** Null until the officer overrides the likely direction. */
  chosenDirection: GateDirection | null;
  /** Set once the officer has left the plate field or tried to save. */
  isPlateTouched: boolean;
  note: string;
  plateText: string;
  /** The reading in `plateText`, until the officer confirms or edits it. */
  unconfirmedReading: PlateReading | null;
}

export interface GateDraftControls {
  applyCapture: (capture: PlateCapture) => void;
  /** Forgets the photo without deleting it, because saving has moved its file. */
  clearDraft: () => void;
  discardCapture: () => void;
  draft: GateDraft;
  updateDraft: (changes: Partial<GateDraft>) => void;
}

const EMPTY_DRAFT: GateDraft = {
  capture: null,
  chosenDirection: null,
  isPlateTouched: false,
  note: '',
  plateText: '',
  unconfirmedReading: null,
};

function addCapture(draft: GateDraft, capture: PlateCapture): GateDraft {
  const { reading } = capture;
  // A plate that the officer typed outranks the camera's.
  if (reading.plate === null || normalisePlate(draft.plateText) !== null) {
    return { ...draft, capture };
  }
  return {
    ...draft,
    capture,
    plateText: reading.plate,
    unconfirmedReading: reading.needsConfirmation ? reading : null,
  };
}

export function useGateDraft(): GateDraftControls {
  const { files } = useDevice();
  const [draft, setDraft] = useState(EMPTY_DRAFT);

  function updateDraft(changes: Partial<GateDraft>): void {
    setDraft((current) => ({ ...current, ...changes }));
  }

  function deletePhoto(): void {
    if (draft.capture) {
      files.deleteTemporaryFile(draft.capture.photo.uri).catch(ignoreError);
    }
  }

  const handleUnmount = useEffectEvent(deletePhoto);
  useEffect(() => () => handleUnmount(), []);

  return {
    applyCapture: (capture) =>
      setDraft((current) => addCapture(current, capture)),
    clearDraft: () => setDraft(EMPTY_DRAFT),
    discardCapture() {
      deletePhoto();
      // The next photo may show another vehicle, so only the note is kept.
      setDraft({ ...EMPTY_DRAFT, note: draft.note });
    },
    draft,
    updateDraft,
  };
}
