import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactElement, type ReactNode } from 'react';

import { AppText } from '@/components/atoms/AppText';
import { Button } from '@/components/atoms/Button';
import { Banner } from '@/components/molecules/Banner';
import { RadioList } from '@/components/molecules/RadioList';
import { BottomSheet } from '@/components/organisms/BottomSheet';
import { toRequestError } from '@/data/errors';
import { useStartMusterMutation } from '@/data/services/musters';
import type { Site } from '@/data/services/sites';
import { useUser } from '@/hooks/account/useUser';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';

interface StartMusterSheetProps {
  /** Warnings to read before starting. */
  children?: ReactNode;
  onClose: () => void;
  sites: Pick<Site, 'id' | 'name'>[];
}

export function StartMusterSheet({
  children,
  onClose,
  sites,
}: StartMusterSheetProps): ReactElement {
  const navigation = useAppNavigation();
  const [siteId, setSiteId] = useState(useUser().currentSiteId);
  const [sendStart, { error, isLoading }] = useStartMusterMutation();
  const site =
    sites.length === 1 ? sites[0] : sites.find(({ id }) => id === siteId);

  async function startMuster(): Promise<void> {
    const muster = site && (await sendStart(site.id)).data;
    if (muster) {
      onClose();
      navigation.navigate('MusterDetail', { musterId: muster.id });
    }
  }

  return (
    <BottomSheet
      actions={
        <Button
          isDisabled={!site}
          isLoading={isLoading}
          label="Start muster"
          onPress={() => void startMuster()}
        />
      }
      isOpen
      onClose={onClose}
      title="Start a muster?"
    >
      {error !== undefined && (
        <Banner
          icon={TriangleAlert}
          message={toRequestError(error).message}
          title="The muster hasn't started"
          tone="danger"
        />
      )}
      {children}
      <AppText color="textSecondary">
        Everyone at {site?.name ?? 'the site'} is told to go to the assembly
        point and check in.
      </AppText>
      {sites.length > 1 && (
        <RadioList
          label="Site"
          onChange={setSiteId}
          options={sites.map(({ id, name }) => ({ label: name, value: id }))}
          value={siteId}
        />
      )}
    </BottomSheet>
  );
}
