import { findFocusedRoute, type NavigationState, type PartialState } from '@react-navigation/native';
import { router, useNavigationContainerRef } from 'expo-router';
import { useCallback } from 'react';

import type { Destination } from '@/src/features/capture/presentation';

type State = NavigationState | PartialState<NavigationState> | undefined;

/** Steps on the way to a new receipt. Nobody wants to come back to one. */
const PASSING_ROUTES = ['capture', 'share'];

function showsDraft(state: State, draftId: string): boolean {
  return (state?.routes ?? []).some(
    ({ name, params, state: inner }) =>
      (['review', 'queue'].includes(name) && Object.values(params ?? {}).includes(draftId)) ||
      showsDraft(inner, draftId),
  );
}

/** Opens on top of whatever the user was doing. A draft that is open already is not opened twice. */
export function useOpenDestination(): (destination: Destination) => void {
  const navigation = useNavigationContainerRef();
  return useCallback(
    ({ href, draftId }) => {
      const state = navigation.getRootState();
      const shown = (state && findFocusedRoute(state)?.name) ?? '';
      if (href === `/${shown}`) return;
      const isPassing = PASSING_ROUTES.includes(shown);
      if (draftId && showsDraft(state, draftId)) {
        if (isPassing) router.back();
      } else if (isPassing) router.replace(href);
      else router.push(href);
    },
    [navigation],
  );
}
