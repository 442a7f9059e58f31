import Building from 'lucide-react-native/icons/building';
import { useState, type ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { useTheme } from '@/assets/theme';
import { AppText } from '@/components/atoms/AppText';
import { Icon } from '@/components/atoms/Icon';
import { ListRow } from '@/components/molecules/ListRow';
import { SiteSheet } from '@/components/organisms/shifts/SiteSheet';
import { useSetCurrentSiteMutation } from '@/data/services/accounts';
import { useAppSelector } from '@/hooks/app/useStore';
import { useErrorToast } from '@/hooks/data/useErrorToast';
import { selectCurrentSite } from '@/store/selectors';

export function CurrentSiteRow(): ReactElement {
  const { colors } = useTheme();
  const displayError = useErrorToast();
  const site = useAppSelector(selectCurrentSite);
  const [setCurrentSite, { isLoading }] = useSetCurrentSiteMutation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        accessibilityLabel={`Current site, ${site?.name ?? 'not chosen'}`}
        leading={<Icon icon={Building} size={22} tone="accent" />}
        onPress={() => setIsOpen(true)}
        subtitle={
          site ? 'Your alerts go to this site' : 'Your alerts go to supervisors'
        }
        title={site?.name ?? 'No site chosen'}
        badge={
          isLoading ? (
            <ActivityIndicator color={colors.accent} />
          ) : (
            <AppText tone="accent" variant="label">
              {site ? 'Change' : 'Choose'}
            </AppText>
          )
        }
      />
      <SiteSheet
        isOpen={isOpen}
        onChange={(siteId) =>
          void setCurrentSite(siteId).unwrap().catch(displayError)
        }
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
