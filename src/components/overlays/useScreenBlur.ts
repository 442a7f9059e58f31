import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent } from 'react';

/** Calls `onBlur` when the enclosing screen, if any, loses focus, so that no overlay covers an incoming alert. */
export function useScreenBlur(onBlur: () => void): void {
  const navigation = useContext(NavigationContext);
  const handleBlur = useEffectEvent(onBlur);
  useEffect(
    () =>
      navigation?.addListener('blur', () => {
        handleBlur();
      }),
    [navigation],
  );
}
