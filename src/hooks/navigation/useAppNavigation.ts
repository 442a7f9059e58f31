import { CommonActions, useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

import { useUser } from '@/hooks/account/useUser';
import type { DestinationName, RootParams } from '@/navigation/types';

import { TAB_NAMES } from './destinations';

export function useAppNavigation(): NativeStackNavigationProp<RootParams> {
  return useNavigation();
}

/** Opens a destination, which is a tab for some roles and a pushed screen for others. */
export function useOpenDestination(): (name: DestinationName) => void {
  const navigation = useAppNavigation();
  const { role } = useUser();
  return (name) =>
    navigation.dispatch(
      TAB_NAMES[role].includes(name)
        ? CommonActions.navigate(
            'Main',
            { params: { screen: name }, screen: 'Tabs' },
            { pop: true },
          )
        : CommonActions.navigate(name),
    );
}
