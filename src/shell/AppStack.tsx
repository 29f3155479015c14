import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { withScreenBoundary } from './ScreenBoundary';

export function AppStack(): ReactElement {
  return (
    <Stack screenOptions={{ headerShown: false }} screenLayout={withScreenBoundary}>
      <Stack.Screen name="(tabs)" />
      <Stack.Screen
        name="capture"
        options={{
          presentation: 'transparentModal',
          animation: 'none',
          contentStyle: { backgroundColor: 'transparent' },
        }}
      />
    </Stack>
  );
}
