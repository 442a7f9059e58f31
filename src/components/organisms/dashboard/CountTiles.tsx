import type { LucideIcon } from 'lucide-react-native';
import FileText from 'lucide-react-native/icons/file-text';
import Route from 'lucide-react-native/icons/route';
import Shield from 'lucide-react-native/icons/shield';
import Siren from 'lucide-react-native/icons/siren';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  MAX_LABEL_FONT_SCALE,
  radii,
  spacing,
  type Tone,
} from '@/assets/theme';
import { AppText } from '@/components/atoms/AppText';
import { Card } from '@/components/atoms/Card';
import { IconCircle } from '@/components/atoms/IconCircle';
import { Skeleton } from '@/components/atoms/Skeleton';
import type { Dashboard } from '@/data/services/dashboard';
import { useOpenIncidentList } from '@/hooks/incidents/useOpenIncidentList';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';

interface CountTileProps {
  /** Undefined while it loads. */
  count: number | undefined;
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  tone: Tone;
}

interface CountTilesProps {
  dashboard: Dashboard | undefined;
  siteId: string | undefined;
}

function CountTile({
  count,
  icon,
  label,
  onPress,
  tone,
}: CountTileProps): ReactElement {
  return (
    <Card
      isFlush
      label={count === undefined ? label : `${label}: ${count}`}
      onPress={onPress}
      style={styles.tile}
    >
      <View style={styles.figure}>
        {count === undefined ? (
          <Skeleton height={26} radius={radii.input / 2} width={36} />
        ) : (
          <AppText isTabular variant="title">
            {count.toLocaleString('en-GB')}
          </AppText>
        )}
        <IconCircle icon={icon} size={32} tone={tone} />
      </View>
      <AppText
        color="textSecondary"
        maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
        variant="metadata"
      >
        {label}
      </AppText>
    </Card>
  );
}

export function CountTiles({
  dashboard,
  siteId,
}: CountTilesProps): ReactElement {
  const navigation = useAppNavigation();
  const openIncidentList = useOpenIncidentList();
  return (
    <View style={styles.grid}>
      <CountTile
        count={dashboard?.openAlertCount}
        icon={Siren}
        label="Open alerts"
        onPress={() => navigation.navigate('Alerts', { siteId })}
        tone="danger"
      />
      <CountTile
        count={dashboard?.openIncidentCount}
        icon={FileText}
        label="Open incidents"
        onPress={() =>
          openIncidentList({ scope: 'all', siteId, status: 'active' })
        }
        tone="warning"
      />
      <CountTile
        count={dashboard?.activeRunCount}
        icon={Route}
        label="Active patrols"
        onPress={() =>
          navigation.navigate('PatrolLog', { siteId, view: 'active' })
        }
        tone="accent"
      />
      <CountTile
        count={dashboard?.onShiftCount}
        icon={Shield}
        label="Officers on shift"
        onPress={() => navigation.navigate('OnShift', { siteId })}
        tone="success"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  figure: {
    alignItems: 'center',
    flexDirection: 'row',
    justifyContent: 'space-between',
  },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  tile: {
    flexBasis: '40%',
    flexGrow: 1,
    gap: 2,
    paddingHorizontal: spacing.md + 2,
    paddingVertical: spacing.md,
  },
});
