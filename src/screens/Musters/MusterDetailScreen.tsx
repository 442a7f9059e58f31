import type { ReactElement } from 'react';

import { QueryFallback } from '@/components/molecules/QueryFallback';
import { Screen } from '@/components/templates/Screen';
import { useUser } from '@/hooks/account/useUser';
import { useMuster } from '@/hooks/musters/useMuster';
import type { ScreenProps } from '@/navigation/types';

import { CheckInView } from './CheckInView';
import { RollView } from './RollView';

export function MusterDetailScreen({
  route,
}: ScreenProps<'MusterDetail'>): ReactElement {
  const { role } = useUser();
  const { data: muster, state } = useMuster(route.params.musterId);
  if (!muster) {
    return (
      <Screen title="Muster">
        <QueryFallback state={state} />
      </Screen>
    );
  }
  const MusterView = role === 'supervisor' ? RollView : CheckInView;
  return <MusterView key={muster.id} muster={muster} state={state} />;
}
