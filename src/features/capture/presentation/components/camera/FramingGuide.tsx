import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { themedStyles } from '@/src/infrastructure/theme/theme';
import { radius, space } from '@/src/infrastructure/theme/tokens';

const STROKE = 3;

const CORNERS = [
  { top: 0, left: 0, transform: [{ rotate: '0deg' }] },
  { top: 0, right: 0, transform: [{ rotate: '90deg' }] },
  { bottom: 0, right: 0, transform: [{ rotate: '180deg' }] },
  { bottom: 0, left: 0, transform: [{ rotate: '270deg' }] },
];

export function FramingGuide({ hint }: { hint: string }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.guide}>
      {CORNERS.map((corner, index) => (
        <View key={index} style={[styles.corner, corner]} />
      ))}
      <View style={styles.hint}>
        <AppText aria-live="polite" variant="caption" color="onStage" centered>
          {hint}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  guide: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', margin: space.xl, padding: space.lg },
  corner: {
    position: 'absolute',
    width: 40,
    height: 40,
    borderTopWidth: STROKE,
    borderLeftWidth: STROKE,
    borderTopLeftRadius: radius.card,
    borderColor: palette.accent,
  },
  hint: {
    paddingVertical: 6,
    paddingHorizontal: space.md,
    borderRadius: radius.card,
    backgroundColor: palette.stageScrim,
  },
}));
