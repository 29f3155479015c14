import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { SafeAreaView, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLocale } from '@/src/infrastructure/localization/locale';
import { themedStyles } from '@/src/infrastructure/theme/theme';
import { size, space } from '@/src/infrastructure/theme/tokens';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

/** A page opened by its address has nothing behind it, so it leads to the list. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

type Props = {
  title: string;
  /** Controls at the end of the header. */
  actions?: ReactNode;
  children: ReactNode;
};

/** The frame of a tab: a large title over content of limited width. */
export function TabScreen({ title, actions, children }: Props): ReactElement {
  const styles = useStyles();
  return (
    <SafeAreaView edges={['top', 'left', 'right']} style={styles.screen}>
      <View role="main" style={styles.column}>
        <View style={[styles.header, styles.tabHeader]}>
          <AppText
            role="heading"
            variant="title"
            color="primary"
            maxFontSizeMultiplier={1.4}
            style={styles.tabTitle}
          >
            {title}
          </AppText>
          {actions}
        </View>
        {children}
      </View>
    </SafeAreaView>
  );
}

type StackProps = Props & { onBack?: () => void; maxWidth?: number };

/** The frame of a screen above the tabs: a way back and a title. Its content clears the home bar itself. */
export function StackScreen({
  title,
  actions,
  children,
  onBack = goBack,
  maxWidth,
}: StackProps): ReactElement {
  const { t } = useLocale();
  const styles = useStyles();
  return (
    <SafeAreaView edges={['top', 'left', 'right']} style={styles.screen}>
      <View role="main" style={[styles.column, maxWidth !== undefined && { maxWidth }]}>
        <View style={styles.header}>
          <IconButton icon="arrow-back" label={t('common.back')} onPress={() => onBack()} />
          <AppText role="heading" variant="section" numberOfLines={1} style={styles.title}>
            {title}
          </AppText>
          {actions}
        </View>
        {children}
      </View>
    </SafeAreaView>
  );
}

/** Scrolling content that ends clear of the home bar and the raised +. */
export function ScreenScroll({ children }: { children: ReactNode }): ReactElement {
  const paddingBottom = useSafeAreaInsets().bottom + size.tabBarOverhang;
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[useStyles().scroll, { paddingBottom }]}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = themedStyles((palette) => ({
  screen: { flex: 1, backgroundColor: palette.background },
  column: { flex: 1, width: '100%', maxWidth: size.contentWidth, alignSelf: 'center' },
  header: { flexDirection: 'row', alignItems: 'center', gap: space.xs, padding: space.sm },
  tabHeader: { flexWrap: 'wrap', paddingTop: space.lg, paddingHorizontal: space.lg },
  tabTitle: { flexGrow: 1, flexShrink: 1 },
  title: { flex: 1 },
  scroll: { flexGrow: 1, gap: space.lg, paddingTop: space.sm, paddingHorizontal: space.lg },
}));
