import { useEffect } from 'react';

import { useUser } from '@/hooks/account/useUser';
import { useAppDispatch, useAppSelector } from '@/hooks/app/useStore';
import { markGuideSeen, selectHasSeenGuide } from '@/store/slices/preferences';

import { useAppNavigation } from './useAppNavigation';

/** Opens the guide once, after the user's first sign-in on this phone. */
export function useFirstRunGuide(): void {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { id: userId } = useUser();
  const hasSeenGuide = useAppSelector((state) =>
    selectHasSeenGuide(state, userId),
  );
  useEffect(() => {
    if (!hasSeenGuide) {
      dispatch(markGuideSeen(userId));
      navigation.navigate('Guide');
    }
  }, [dispatch, hasSeenGuide, navigation, userId]);
}
