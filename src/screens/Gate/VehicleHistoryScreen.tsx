import CarFront from 'lucide-react-native/icons/car-front';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactElement } from 'react';

import { Button } from '@/components/atoms/Button';
import { SectionLabel } from '@/components/atoms/SectionLabel';
import { Banner } from '@/components/molecules/Banner';
import { GroupedRow } from '@/components/molecules/GroupedRow';
import { GateEventRow } from '@/components/organisms/gate/GateEventRow';
import { LogExitButton } from '@/components/organisms/gate/LogExitButton';
import { VehicleSummaryCard } from '@/components/organisms/gate/VehicleSummaryCard';
import { ListScreen } from '@/components/templates/ListScreen';
import { isInsideSite } from '@/data/gateMovements';
import { useAppSelector } from '@/hooks/app/useStore';
import { useVehicleHistory } from '@/hooks/gate/useVehicleHistory';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import type { ScreenProps } from '@/navigation/types';
import { selectCurrentSite } from '@/store/selectors';

import { LocalDataBanner } from './LocalDataBanner';

export function VehicleHistoryScreen({
  route,
}: ScreenProps<'VehicleHistory'>): ReactElement {
  const { isAfterSave, plate } = route.params;
  const navigation = useAppNavigation();
  const { events, state } = useVehicleHistory(plate);
  const currentSite = useAppSelector(selectCurrentSite);
  const [lastEvent] = events;
  const hasEvents = events.length > 0;

  return (
    <ListScreen
      {...state}
      actions={
        isAfterSave ? (
          <Button
            icon={ScanLine}
            label="Next vehicle"
            onPress={() => navigation.goBack()}
          />
        ) : (
          lastEvent &&
          isInsideSite(lastEvent, currentSite?.id) && (
            <LogExitButton entry={lastEvent} />
          )
        )
      }
      empty={{
        hint: "This vehicle hasn't been logged at any gate.",
        icon: CarFront,
        title: 'No entries or exits',
      }}
      isGrouped
      items={events}
      keyExtractor={({ id }) => id}
      listHeader={
        <>
          {hasEvents && <LocalDataBanner state={state} />}
          {events.some(({ unsentState }) => unsentState === 'failed') && (
            <Banner
              icon={CircleAlert}
              message="An entry or exit couldn't be sent."
              onPress={() => navigation.navigate('Outbox')}
              tone="danger"
            />
          )}
          <VehicleSummaryCard lastMovement={lastEvent} plate={plate} />
          {hasEvents && <SectionLabel label="Entries and exits" />}
        </>
      }
      renderItem={({ index, item }) => (
        <GroupedRow isFirst={index === 0} isLast={index === events.length - 1}>
          <GateEventRow event={item} />
        </GroupedRow>
      )}
      title="Vehicle history"
    />
  );
}
