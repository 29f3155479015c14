import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ActionButton } from '@/components/ActionButton';
import { EmptyPlaceholder } from '@/components/Placeholder';
import { ScreenScroll, StackScreen } from '@/components/Screen';
import { useLocale } from '@/src/infrastructure/localization/locale';
import { themedStyles } from '@/src/infrastructure/theme/theme';
import { radius, space } from '@/src/infrastructure/theme/tokens';

import type { CaptureRoutes } from '../../useCaptureRoutes';
import { RouteRows } from '../RouteRows';
import { openCameraSettings } from './Viewfinder';

type Props = { reason: 'denied' | 'unavailable'; routes: CaptureRoutes };

/** Says why there is no camera, and offers the two ways that need none. */
export function NoCamera({ reason, routes }: Props): ReactElement {
  const { t } = useLocale();
  return (
    <StackScreen title={t('capture.camera.title')}>
      <ScreenScroll>
        <EmptyPlaceholder
          icon="no-photography"
          title={t(`capture.camera.${reason}`)}
          text={t(`capture.camera.${reason}Text`)}
        >
          {reason === 'denied' && (
            <ActionButton label={t('common.openSettings')} onPress={() => routes.run(openCameraSettings)} />
          )}
        </EmptyPlaceholder>
        <View style={useStyles().routes}>
          <RouteRows routes={routes} offered={['photo', 'pdf']} />
        </View>
      </ScreenScroll>
    </StackScreen>
  );
}

const useStyles = themedStyles((palette) => ({
  routes: {
    gap: space.sm,
    padding: space.sm,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: palette.divider,
    backgroundColor: palette.card,
  },
}));
