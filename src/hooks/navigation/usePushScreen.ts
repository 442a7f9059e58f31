import { CommonActions, StackActions } from '@react-navigation/native';
import { shallowEqual } from 'react-redux';

import type { ScreenParams } from '@/navigation/types';

import { useAppNavigation } from './useAppNavigation';

type PushScreen = <Name extends keyof ScreenParams>(
  name: Name,
  params: ScreenParams[Name],
) => void;

/**
 * Opens a record from outside the current screen, unless it is already on top.
 * `navigate` would reuse a screen of the same name, and so apply that screen's
 * open sheet and typed text to another record.
 */
export function usePushScreen(): PushScreen {
  const navigation = useAppNavigation();
  return (name, params) =>
    navigation.dispatch(({ index, routes }) =>
      shallowEqual(routes[index]?.params, params)
        ? CommonActions.navigate(name, params)
        : StackActions.push(name, params),
    );
}
