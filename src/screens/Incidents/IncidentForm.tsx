import Trash2 from 'lucide-react-native/icons/trash-2';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/atoms/AppText';
import { Avatar } from '@/components/atoms/Avatar';
import { Button } from '@/components/atoms/Button';
import { IconButton } from '@/components/atoms/IconButton';
import { SectionLabel } from '@/components/atoms/SectionLabel';
import { Field } from '@/components/molecules/Field';
import { ListRow } from '@/components/molecules/ListRow';
import { SegmentedControl } from '@/components/molecules/SegmentedControl';
import { TextField } from '@/components/molecules/TextField';
import { CATEGORY_ICONS } from '@/components/organisms/incidents/appearance';
import { HiddenFromBanner } from '@/components/organisms/incidents/HiddenFromBanner';
import { MediaSources } from '@/components/organisms/incidents/MediaSources';
import {
  buildSiteOptions,
  CATEGORY_OPTIONS,
  SEVERITY_OPTIONS,
} from '@/components/organisms/incidents/options';
import { TileGrid } from '@/components/organisms/incidents/TileGrid';
import { WitnessSection } from '@/components/organisms/incidents/WitnessSection';
import { MediaGallery } from '@/components/organisms/media/MediaGallery';
import { SelectField } from '@/components/organisms/SelectField';
import { Screen } from '@/components/templates/Screen';
import type { AlertDetail } from '@/data/services/alerts';
import { INCIDENT_LIMITS } from '@/data/services/incidents';
import { useAppSelector } from '@/hooks/app/useStore';
import { useIncidentDraft } from '@/hooks/incidents/useIncidentDraft';
import { useIncidentSubmission } from '@/hooks/incidents/useIncidentSubmission';
import { useDraftMedia } from '@/hooks/media/useDraftMedia';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { selectSites } from '@/store/selectors';

interface IncidentFormProps {
  alert: AlertDetail | undefined;
  alertId: string | null;
}

const CATEGORY_TILES = CATEGORY_OPTIONS.map((option) => ({
  ...option,
  icon: CATEGORY_ICONS[option.value],
}));

export function IncidentForm({
  alert,
  alertId,
}: IncidentFormProps): ReactElement {
  const navigation = useAppNavigation();
  const sites = useAppSelector(selectSites);
  const { addFile, changeDraft, discardDraft, draft, isSaved, removeFile } =
    useIncidentDraft(alertId, alert);
  const { errors, isSubmitting, submitDraft } = useIncidentSubmission(draft);
  const { description, files, witnesses } = draft;
  const mediaItems = useDraftMedia(files);
  const { descriptionLength, mediaCount } = INCIDENT_LIMITS;

  async function discardAndLeave(): Promise<void> {
    if (await discardDraft()) {
      navigation.goBack();
    }
  }

  return (
    <Screen
      actions={
        <Button
          isLoading={isSubmitting}
          label="Send report"
          onPress={() => void submitDraft()}
        />
      }
      headerRight={
        isSaved && (
          <IconButton
            icon={Trash2}
            label="Discard draft"
            onPress={() => void discardAndLeave()}
            size={22}
          />
        )
      }
      title="New incident"
    >
      {draft.hiddenFromName !== null && (
        <HiddenFromBanner name={draft.hiddenFromName} />
      )}
      <Field error={errors.category?.[0]} label="Category">
        <TileGrid
          columnCount={3}
          label="Category"
          onPress={(category) => changeDraft({ category })}
          selectedValue={draft.category}
          tiles={CATEGORY_TILES}
        />
      </Field>
      <Field
        error={errors.severity?.[0]}
        hint={
          draft.severity === 'critical'
            ? 'Every supervisor is notified of a critical incident.'
            : undefined
        }
        label="Severity"
      >
        <SegmentedControl
          label="Severity"
          onChange={(severity) => changeDraft({ severity })}
          options={SEVERITY_OPTIONS}
          value={draft.severity}
        />
      </Field>
      <SelectField
        emptyHint="Your admin hasn't added any sites yet."
        error={errors.siteId?.[0]}
        label="Site"
        onChange={(siteId) => changeDraft({ siteId })}
        options={buildSiteOptions(sites)}
        value={draft.siteId}
      />
      <TextField
        error={errors.description?.[0]}
        hint={
          description.length >= descriptionLength
            ? `A description can be up to ${descriptionLength.toLocaleString('en-GB')} characters.`
            : undefined
        }
        label="Description"
        maxLength={descriptionLength}
        multiline
        onChangeText={(text) => changeDraft({ description: text })}
        placeholder="What happened, where and when"
        style={styles.description}
        value={description}
      />
      <SectionLabel label={`Evidence · ${files.length} of ${mediaCount}`} />
      <MediaGallery
        items={mediaItems}
        onRemove={(fileId) => void removeFile(fileId)}
      />
      <MediaSources itemCount={files.length} onAdd={addFile} />
      <WitnessSection
        canAdd
        isDraft
        onAdd={(witness) => changeDraft({ witnesses: [...witnesses, witness] })}
      >
        {witnesses.map((witness) => (
          <ListRow
            key={witness.id}
            leading={<Avatar name={witness.name} tone="neutral" />}
            subtitle={witness.contact}
            title={witness.name}
            trailing={
              <IconButton
                color="textSecondary"
                icon={X}
                label={`Remove ${witness.name}`}
                onPress={() =>
                  changeDraft({
                    witnesses: witnesses.filter(({ id }) => id !== witness.id),
                  })
                }
                size={20}
              />
            }
          />
        ))}
      </WitnessSection>
      <AppText color="textSecondary" isCentered variant="metadata">
        Your draft stays on this phone until you send it.
      </AppText>
    </Screen>
  );
}

const styles = StyleSheet.create({
  description: { minHeight: 132 },
});
