import { StatusBar } from 'expo-status-bar';
import { useState, type ReactElement } from 'react';
import { Modal, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { useLocale } from '@/src/infrastructure/localization/locale';
import { themedStyles } from '@/src/infrastructure/theme/theme';
import { space } from '@/src/infrastructure/theme/tokens';

import type { ShownPage } from '../../domain/pages';
import { usePageContent } from '../usePageContent';
import type { Size } from '../components/PageImage';
import { ScrollingText } from '../components/viewer/ScrollingText';
import { ZoomPager } from '../components/viewer/ZoomPager';

type Props = { pages: ShownPage[]; initialIndex?: number; onClose: () => void };

/** The pages over the whole screen, with zoom and paging. Render it only while it is open. */
export function PageViewer({ pages, initialIndex = 0, onClose }: Props): ReactElement {
  const { t } = useLocale();
  const styles = useStyles();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const [chosen, setChosen] = useState(initialIndex);
  const [stage, setStage] = useState<Size | null>(null);
  const index = Math.max(0, Math.min(chosen, pages.length - 1));
  const { text } = usePageContent(pages[index]?.kind === 'text' ? pages[index] : undefined, 'full');

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={t('receipts.viewer.title')}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      {/* On Android a modal is a window of its own, which the app's gesture root does not reach. */}
      <GestureHandlerRootView style={[styles.viewer, { paddingTop: top, paddingBottom: bottom }]}>
        <StatusBar style="light" />
        <View style={[styles.bar, { marginLeft: left, marginRight: right }]}>
          <IconButton icon="close" color="onStage" label={t('common.close')} onPress={() => onClose()} />
          <AppText aria-live="polite" variant="strong" color="onStage" style={styles.position}>
            {t('receipts.pageOf', { page: index + 1, pages: pages.length })}
          </AppText>
          {pages.length > 1 && (
            <>
              <IconButton
                icon="chevron-left"
                color="onStage"
                label={t('receipts.viewer.previous')}
                disabled={index === 0}
                onPress={() => setChosen(index - 1)}
              />
              <IconButton
                icon="chevron-right"
                color="onStage"
                label={t('receipts.viewer.next')}
                disabled={index === pages.length - 1}
                onPress={() => setChosen(index + 1)}
              />
            </>
          )}
        </View>
        <View
          testID="viewer-stage"
          onLayout={({ nativeEvent: { layout } }) => setStage({ width: layout.width, height: layout.height })}
          style={styles.stage}
        >
          {text === undefined ? (
            stage && <ZoomPager pages={pages} index={index} onIndexChange={setChosen} stage={stage} />
          ) : (
            <ScrollingText text={text} label={t('receipts.page', { page: index + 1 })} />
          )}
        </View>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = themedStyles((palette) => ({
  viewer: { flex: 1, backgroundColor: palette.stage },
  bar: { flexDirection: 'row', alignItems: 'center', gap: space.xs, padding: space.sm },
  position: { flex: 1 },
  stage: { flex: 1, overflow: 'hidden' },
}));
