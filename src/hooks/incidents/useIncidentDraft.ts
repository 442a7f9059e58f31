import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { v4 as createUuid } from 'uuid';

import { useConfirm } from '@/components/overlays/useConfirm';
import { describeSourceAlert } from '@/data/labels/incidents';
import type { AlertDetail } from '@/data/services/alerts';
import { useUser } from '@/hooks/account/useUser';
import { useRuntime } from '@/hooks/app/useRuntime';
import { useAppSelector } from '@/hooks/app/useStore';
import type { LocalMedia } from '@/outbox/uploads/types';
import {
  removeIncidentDraft,
  saveIncidentDraft,
  selectIncidentDraft,
  type IncidentDraft,
} from '@/store/slices/incidentDraft';
import { ignoreError } from '@/utils/async';

interface IncidentDraftEditor {
  addFile: (file: LocalMedia) => void;
  changeDraft: (changes: Partial<IncidentDraft>) => void;
  /** Asks first, and resolves to whether the draft was discarded. */
  discardDraft: () => Promise<boolean>;
  draft: IncidentDraft;
  /** False until the first change. */
  isSaved: boolean;
  removeFile: (fileId: string) => Promise<void>;
}

function buildDraft(
  currentSiteId: string | null,
  alert: AlertDetail | undefined,
): IncidentDraft {
  const blankDraft: IncidentDraft = {
    alertId: null,
    category: null,
    description: '',
    files: [],
    hiddenFromName: null,
    id: createUuid(),
    severity: null,
    siteId: currentSiteId,
    witnesses: [],
  };
  return alert
    ? {
        ...blankDraft,
        alertId: alert.id,
        category: 'other',
        description: describeSourceAlert(alert),
        hiddenFromName: alert.type === 'duress' ? alert.raiserName : null,
        severity: alert.outcome === 'real' ? 'high' : 'low',
        siteId: alert.siteId,
      }
    : blankDraft;
}

/** Edits the stored draft for `alertId`. Without one, it starts a draft from `alert`. */
export function useIncidentDraft(
  alertId: string | null,
  alert?: AlertDetail,
): IncidentDraftEditor {
  const { store, uploads } = useRuntime();
  const { currentSiteId } = useUser();
  const confirm = useConfirm();
  const savedDraft = useAppSelector((state) =>
    selectIncidentDraft(state, alertId),
  );
  const [initialDraft] = useState(
    () => savedDraft ?? buildDraft(currentSiteId, alert),
  );

  // Reads the store, because a picker or a recording ends many renders after it starts.
  function getDraft(): IncidentDraft {
    return selectIncidentDraft(store.getState(), alertId) ?? initialDraft;
  }

  function changeDraft(changes: Partial<IncidentDraft>): void {
    store.dispatch(saveIncidentDraft({ ...getDraft(), ...changes }));
  }

  function deleteFiles(files: LocalMedia[]): void {
    files.forEach((file) => void uploads.removeFile(file).catch(ignoreError));
  }

  function confirmDeletion(title: string, label: string): Promise<boolean> {
    return confirm({
      cancelLabel: 'Keep it',
      confirmLabel: label,
      icon: Trash2,
      message: "Anything that you captured in the app can't be brought back.",
      title,
      tone: 'danger',
    });
  }

  return {
    addFile: (file) => changeDraft({ files: [...getDraft().files, file] }),
    changeDraft,
    async discardDraft() {
      const isConfirmed = await confirmDeletion(
        'Discard this report?',
        'Discard',
      );
      if (isConfirmed) {
        const { files, id } = getDraft();
        store.dispatch(removeIncidentDraft(id));
        deleteFiles(files);
      }
      return isConfirmed;
    },
    draft: savedDraft ?? initialDraft,
    isSaved: savedDraft !== undefined,
    async removeFile(fileId) {
      if (await confirmDeletion('Remove this from the report?', 'Remove')) {
        const { files } = getDraft();
        changeDraft({ files: files.filter(({ id }) => id !== fileId) });
        deleteFiles(files.filter(({ id }) => id === fileId));
      }
    },
  };
}
