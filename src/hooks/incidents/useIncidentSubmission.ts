import { useState } from 'react';
import { z } from 'zod';

import { useToast } from '@/components/overlays/useToast';
import {
  CATEGORY_LABELS,
  getIncidentLabel,
  SEVERITY_LABELS,
} from '@/data/labels/incidents';
import type {
  IncidentCategory,
  IncidentReport,
  IncidentSeverity,
} from '@/data/services/incidents';
import { useRuntime } from '@/hooks/app/useRuntime';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import {
  removeIncidentDraft,
  type IncidentDraft,
} from '@/store/slices/incidentDraft';

import { FILE_INCIDENT_KIND } from './queuedIncidents';

const reportSchema = z.object({
  category: z.enum(
    Object.keys(CATEGORY_LABELS) as IncidentCategory[],
    'Choose a category.',
  ),
  description: z.string().trim().min(1, 'Describe what happened.'),
  severity: z.enum(
    Object.keys(SEVERITY_LABELS) as IncidentSeverity[],
    'Choose how serious it is.',
  ),
  siteId: z.string('Choose the site.'),
});

type RequiredFields = z.infer<typeof reportSchema>;

interface IncidentSubmission {
  /** Empty until the first attempt to submit. */
  errors: Partial<Record<keyof RequiredFields, string[]>>;
  isSubmitting: boolean;
  submitDraft: () => Promise<void>;
}

/** Moves a draft into the outbox and the upload queue, then opens its incident. */
export function useIncidentSubmission(
  draft: IncidentDraft,
): IncidentSubmission {
  const { queue, store, uploads } = useRuntime();
  const navigation = useAppNavigation();
  const displayToast = useToast();
  const [hasAttempted, setHasAttempted] = useState(false);
  const [isSubmitting, setIsSubmitting] = useState(false);
  const { data: fields, error } = reportSchema.safeParse(draft);

  async function enqueueReport(requiredFields: RequiredFields): Promise<void> {
    const { alertId, files, id, witnesses } = draft;
    const label = getIncidentLabel(requiredFields.category);
    const data: IncidentReport = {
      ...requiredFields,
      alertId,
      createdAt: new Date().toISOString(),
      id,
      witnesses,
    };
    await queue.enqueue({
      groupId: id,
      invalidatedTags: ['Activity', 'Dashboard', 'Incident'],
      kind: FILE_INCIDENT_KIND,
      label,
      request: { data, method: 'POST', url: '/incidents' },
    });
    await uploads.enqueue(files, {
      label,
      parentId: id,
      parentType: 'incident',
    });
  }

  async function submitDraft(): Promise<void> {
    setHasAttempted(true);
    if (!fields) {
      // The fields may have scrolled out of view.
      displayToast({ message: 'Some details are missing.', tone: 'danger' });
      return;
    }
    setIsSubmitting(true);
    try {
      await enqueueReport(fields);
      navigation.replace('IncidentDetail', { incidentId: draft.id });
      store.dispatch(removeIncidentDraft(draft.id));
    } catch {
      setIsSubmitting(false);
      displayToast({
        message:
          "Couldn't save this on your phone. Free some space and try again.",
        tone: 'danger',
      });
    }
  }

  return {
    errors: hasAttempted && error ? z.flattenError(error).fieldErrors : {},
    isSubmitting,
    submitDraft,
  };
}
