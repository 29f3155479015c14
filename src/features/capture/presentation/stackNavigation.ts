import { useNavigationState, useRoute } from '@react-navigation/native';
import { router, useNavigation } from 'expo-router';

/** Opens a screen in place of this one, or on top if the user has left this one meanwhile. */
export function useOpenInPlace(): (href: string) => void {
  const navigation = useNavigation();
  return (href) => (navigation.isFocused() ? router.replace(href) : router.push(href));
}

/** Whether going back leads to that route, showing that id. After a reload it never does. */
export function useIsBehind(routeName: string, id: string): boolean {
  const { key } = useRoute();
  return useNavigationState(({ routes }) => {
    const behind = routes[routes.findIndex((route) => route.key === key) - 1];
    return behind?.name === routeName && Object.values(behind.params ?? {}).includes(id);
  });
}
