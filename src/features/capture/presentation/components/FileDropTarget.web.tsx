import { router, useGlobalSearchParams, usePathname } from 'expo-router';
import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { useLocale } from '@/src/infrastructure/localization/locale';
import { themedStyles } from '@/src/infrastructure/theme/theme';
import { radius, space } from '@/src/infrastructure/theme/tokens';
import { failureCodeOf } from '@/src/utils/failure';

import type { IncomingFile } from '../../domain/fileKind';
import { PILE_HREF, queueHref } from '../captureLinks';
import { beginWithFiles, importFiles, tellUser } from '../importFiles';

const carriesFiles = (data: DataTransfer | null): data is DataTransfer =>
  Boolean(data?.types.includes('Files'));

function filesOf({ files }: DataTransfer): IncomingFile[] {
  return Array.from(files, (file) => ({
    uri: URL.createObjectURL(file),
    name: file.name,
    size: file.size,
    temporary: true,
  }));
}

async function addToOpenDraft(draftId: string, files: IncomingFile[]): Promise<void> {
  const outcome = await importFiles({ draftId }, files);
  if (typeof outcome === 'object') router.push(outcome.href);
}

async function begin(files: IncomingFile[], pathname: string): Promise<void> {
  const destination = await beginWithFiles(files);
  // The pile's own screens show what is added to it.
  if (!destination || (files.length > 1 && [PILE_HREF, queueHref()].includes(pathname))) return;
  router[pathname === '/capture' ? 'replace' : 'push'](destination.href);
}

/** Takes files that are dropped or pasted anywhere. In Review they join the draft; elsewhere they begin one, or a pile. */
export function FileDropTarget(): ReactElement | null {
  const { t } = useLocale();
  const styles = useStyles();
  const pathname = usePathname();
  const { draft, receipt } = useGlobalSearchParams<{ draft?: string; receipt?: string }>();
  const openDraft = pathname === '/review' ? (draft ?? receipt) : undefined;
  const [hovering, setHovering] = useState(false);

  const take = useCallback(
    (event: Event, data: DataTransfer | null) => {
      setHovering(false);
      if (!carriesFiles(data)) return;
      // Office programs copy text together with a picture of it.
      const typing = event.type === 'paste' && document.activeElement?.matches('input, textarea');
      if (typing && data.types.includes('text/plain')) return;
      event.preventDefault();

      const files = filesOf(data);
      (openDraft ? addToOpenDraft(openDraft, files) : begin(files, pathname)).catch((error: unknown) =>
        tellUser(t('capture.notAdded'), t(`failures.${failureCodeOf(error)}`)),
      );
    },
    [openDraft, pathname, t],
  );

  useEffect(() => {
    const listening = new AbortController();
    const options = { signal: listening.signal, capture: true };
    const hover = (event: DragEvent): void => {
      if (!carriesFiles(event.dataTransfer)) return;
      event.preventDefault();
      setHovering(true);
    };
    window.addEventListener('dragover', hover, options);
    window.addEventListener('dragleave', (event) => !event.relatedTarget && setHovering(false), options);
    window.addEventListener('drop', (event) => take(event, event.dataTransfer), options);
    window.addEventListener('paste', (event) => take(event, event.clipboardData), options);
    return () => listening.abort();
  }, [take]);

  if (!hovering) return null;
  return (
    <View style={styles.scrim}>
      <View style={styles.target}>
        <Icon name="file-download" size={48} color="onStage" />
        <AppText variant="section" color="onStage" centered>
          {t('capture.drop')}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  scrim: {
    ...StyleSheet.absoluteFillObject,
    padding: space.xl,
    backgroundColor: palette.stageScrim,
    pointerEvents: 'none',
  },
  target: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.lg,
    borderRadius: radius.sheet,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: palette.accent,
  },
}));
