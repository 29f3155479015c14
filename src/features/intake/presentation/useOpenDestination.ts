import type { NavigationState, PartialState } from '@react-navigation/native';
import { router, useNavigationContainerRef } from 'expo-router';
import { useCallback } from 'react';

import type { Destination } from './intake';

type State = NavigationState | PartialState<NavigationState> | undefined;

/** Steps on the way to a new receipt. Nobody wants to come back to one. */
const PASSING_ROUTES = ['capture', 'share'];

function showsDraft(state: State, draftId: string): boolean {
  return (state?.routes ?? []).some(
    ({ name, params, state: inner }) =>
      (name === 'review' && Object.values(params ?? {}).includes(draftId)) || showsDraft(inner, draftId),
  );
}

/** Opens on top of whatever the user was doing. A draft that is open already is not opened twice. */
export function useOpenDestination(): (destination: Destination) => void {
  const navigation = useNavigationContainerRef();
  return useCallback(
    ({ href, draftId }) => {
      const isPassing = PASSING_ROUTES.includes(navigation.getCurrentRoute()?.name ?? '');
      if (draftId && showsDraft(navigation.getRootState(), draftId)) {
        if (isPassing) router.back();
      } else if (isPassing) router.replace(href);
      else router.push(href);
    },
    [navigation],
  );
}
