import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ActionButton';
import { AppText } from '@/components/AppText';
import { askUser } from '@/components/askUser';
import { PromptSheet } from '@/components/form/PromptSheet';
import { IconButton } from '@/components/IconButton';
import { IconTile } from '@/components/IconTile';
import { FailureNotice } from '@/components/Notice';
import { EmptyPlaceholder, QueryPlaceholder } from '@/components/Placeholder';
import { RowGroup } from '@/components/Row';
import { ScreenScroll, StackScreen } from '@/components/Screen';
import { Touchable } from '@/components/Touchable';
import { useAction } from '@/components/useAction';
import { useLocale } from '@/src/infrastructure/localization/locale';
import { space } from '@/src/infrastructure/theme/tokens';
import { cleanText } from '@/src/utils/cleanText';

import { addCategory, deleteCategory, moveCategory, renameCategory } from '../../data/categoryChanges';
import { MAX_CATEGORY_NAME, type NamedCategory } from '../../domain/category';
import { categoryLook } from '../categoryLook';
import { useCategories, useCategoryListQuery } from '../useCategories';

export function CategoryListScreen(): ReactElement {
  const { t } = useLocale();
  const { run, failure } = useAction();
  const query = useCategoryListQuery();
  const categories = useCategories();
  const [editing, setEditing] = useState<{ id?: string; name: string } | null>(null);

  async function confirmDelete({ id, name }: NamedCategory): Promise<void> {
    const answer = await askUser({
      title: t('categories.deleteQuestion', { name }),
      text: t('categories.deleteDetail'),
      choices: [
        { answer: 'delete', label: t('common.delete'), kind: 'danger' },
        { answer: 'keep', label: t('common.cancel'), kind: 'quiet' },
      ],
    });
    if (answer === 'delete') await deleteCategory(id);
  }

  const rows = categories.map(({ id, name }, index) => (
    <View key={id} style={styles.row}>
      <Touchable
        label={t('categories.rename', { name })}
        onPress={() => setEditing({ id, name })}
        style={styles.name}
      >
        <IconTile {...categoryLook(id)} side={36} />
        <AppText style={styles.text}>{name}</AppText>
      </Touchable>
      <IconButton
        icon="arrow-upward"
        label={t('categories.moveUp', { name })}
        disabled={index === 0}
        onPress={() => run(() => moveCategory(id, -1))}
      />
      <IconButton
        icon="arrow-downward"
        label={t('categories.moveDown', { name })}
        disabled={index === categories.length - 1}
        onPress={() => run(() => moveCategory(id, 1))}
      />
      <IconButton
        icon="delete-outline"
        color="danger"
        label={t('categories.delete', { name })}
        onPress={() => run(() => confirmDelete({ id, name }))}
      />
    </View>
  ));

  return (
    <StackScreen title={t('categories.title')}>
      {query.data ? (
        <ScreenScroll>
          <FailureNotice code={failure} />
          {rows.length > 0 ? (
            <>
              <AppText variant="caption" color="muted">
                {t('categories.hint')}
              </AppText>
              <RowGroup>{rows}</RowGroup>
            </>
          ) : (
            <EmptyPlaceholder icon="sell" title={t('categories.empty')} />
          )}
          <ActionButton icon="add" label={t('categories.add')} onPress={() => setEditing({ name: '' })} />
        </ScreenScroll>
      ) : (
        <QueryPlaceholder query={query} />
      )}
      {editing && (
        <PromptSheet
          title={editing.id ? t('categories.rename', { name: editing.name }) : t('categories.add')}
          label={t('categories.name')}
          initial={editing.name}
          maxLength={MAX_CATEGORY_NAME}
          problemWith={(name) => (cleanText(name) ? undefined : t('categories.nameMissing'))}
          onSave={(name) => (editing.id ? renameCategory(editing.id, name) : addCategory(name))}
          onClose={() => setEditing(null)}
        />
      )}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', padding: space.xs },
  name: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md, paddingLeft: space.sm },
  text: { flex: 1 },
});
