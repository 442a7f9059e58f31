import { useRef, useState } from 'react';
import { v4 as createUuid } from 'uuid';

import { useToast } from '@/components/overlays/useToast';
import { GATE_EVENT_KIND, type GateEventBody } from '@/data/services/gate';
import type { CapturedPhoto } from '@/device/camera';
import { useDevice, useRuntime } from '@/hooks/app/useRuntime';

type EventFields = Omit<GateEventBody, 'at' | 'id'>;

interface GateEventSaver {
  isSaving: boolean;
  /** Resolves to true once the event is stored on the phone. It never waits for the server. */
  saveEvent: (fields: EventFields, photo?: CapturedPhoto) => Promise<boolean>;
}

export function useSaveGateEvent(): GateEventSaver {
  const { queue, uploads } = useRuntime();
  const { haptics } = useDevice();
  const displayToast = useToast();
  const [isSaving, setIsSaving] = useState(false);
  // A second tap can arrive before the render that disables the button.
  const isSavingRef = useRef(false);

  async function storeEvent(
    fields: EventFields,
    photo?: CapturedPhoto,
  ): Promise<void> {
    const id = createUuid();
    const label = `${fields.plate} ${fields.direction}`;
    const data: GateEventBody = { ...fields, at: new Date().toISOString(), id };
    await queue.enqueue({
      groupId: `gate/${fields.plate}`,
      invalidatedTags: ['Activity', 'Gate'],
      kind: GATE_EVENT_KIND,
      label,
      request: { data, method: 'POST', url: '/gate-events' },
    });
    if (!photo) {
      return;
    }
    try {
      const file = await uploads.importFile(photo);
      await uploads.enqueue([file], {
        label,
        parentId: id,
        parentType: 'gate',
      });
    } catch {
      displayToast({
        message: "Saved without the photo. Check this phone's storage.",
        tone: 'warning',
      });
    }
  }

  async function saveEvent(
    fields: EventFields,
    photo?: CapturedPhoto,
  ): Promise<boolean> {
    if (isSavingRef.current) {
      return false;
    }
    isSavingRef.current = true;
    setIsSaving(true);
    try {
      await storeEvent(fields, photo);
      haptics.trigger('success');
      return true;
    } catch {
      displayToast({
        message: "Not saved. Check this phone's storage and try again.",
        tone: 'danger',
      });
      return false;
    } finally {
      isSavingRef.current = false;
      setIsSaving(false);
    }
  }

  return { isSaving, saveEvent };
}
