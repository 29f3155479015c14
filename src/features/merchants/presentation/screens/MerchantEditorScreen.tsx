import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useLocalSearchParams } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';

import { ActionButton } from '@/components/ActionButton';
import { askUser } from '@/components/askUser';
import { FormLayout } from '@/components/form/FormLayout';
import { TextField, type TextFieldProps } from '@/components/form/TextField';
import { FailureNotice } from '@/components/Notice';
import { QueryPlaceholder } from '@/components/Placeholder';
import { goBack, StackScreen } from '@/components/Screen';
import { useAction } from '@/components/useAction';
import { useLocale } from '@/src/infrastructure/localization/locale';

import { CONTACT_FIELDS } from '../../domain/merchant';
import { merchantForm, textsOf, type MerchantEdit, type MerchantProblem } from '../../domain/merchantForm';
import { typedOver } from '../../domain/pageDetails';
import { MergeChooser } from '../components/MergeChooser';
import { confirmMerge, saveChanges } from '../editing';
import { useMerchantPageQuery, type MerchantPage } from '../merchantQueries';

const FIELDS = ['name', ...CONTACT_FIELDS] as const;

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false } as const;
const KEYBOARDS: Record<keyof MerchantEdit, Partial<TextFieldProps>> = {
  name: { autoCapitalize: 'words', autoCorrect: false },
  address: { autoCapitalize: 'words', autoCorrect: false, multiline: true },
  phone: { inputMode: 'tel' },
  email: { inputMode: 'email', ...VERBATIM },
  website: { inputMode: 'url', ...VERBATIM },
};

function useDiscardQuestion(hasChanges: boolean): void {
  const { t } = useLocale();
  const navigation = useNavigation();
  usePreventRemove(hasChanges, async ({ data }) => {
    const answer = await askUser({
      title: t('merchants.editor.discard'),
      choices: [
        { answer: 'discard', label: t('common.discard'), kind: 'danger' },
        { answer: 'stay', label: t('merchants.editor.stay'), kind: 'quiet' },
      ],
    });
    if (answer === 'discard') navigation.dispatch(data.action);
    // A browser's Back has changed the address already. Any change of state puts it right.
    else navigation.setParams({} as never);
  });
}

/** The way back from a typed or cleared detail to what the receipts say. */
function ReadValue(props: {
  value?: string;
  typed: string;
  onUse: (value: string) => void;
}): ReactElement | null {
  const { value, typed, onUse } = props;
  const { t } = useLocale();
  if (!value || value === typed) return null;
  return (
    <ActionButton
      kind="quiet"
      icon="undo"
      label={t('merchants.editor.useRead', { value })}
      onPress={() => onUse(value)}
    />
  );
}

function MerchantEditor({ merchant, stored, read }: MerchantPage): ReactElement {
  const { t } = useLocale();
  const { run, failure } = useAction();
  const [isDone, setDone] = useState(false);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(merchantForm),
    defaultValues: textsOf(merchant),
    mode: 'onTouched',
  });
  const { isDirty, dirtyFields } = formState;

  useDiscardQuestion(isDirty && !isDone);
  useEffect(() => {
    if (isDone) goBack();
  }, [isDone]);

  const submit = (step: (changes: Partial<MerchantEdit>) => Promise<boolean>): Promise<void> =>
    run(
      handleSubmit(async (edit) => {
        const changed = FIELDS.filter((field) => dirtyFields[field]);
        const changes = Object.fromEntries(changed.map((field) => [field, edit[field]]));
        setDone(await step(typedOver(changes, read)));
      }),
    );

  return (
    <FormLayout
      footer={
        <>
          <FailureNotice code={failure} />
          <ActionButton
            label={t('common.save')}
            onPress={() => submit((changes) => saveChanges(stored, changes))}
          />
        </>
      }
    >
      {FIELDS.map((name) => (
        <Controller
          key={name}
          name={name}
          control={control}
          render={({ field, fieldState: { error } }) => (
            <TextField
              ref={field.ref}
              label={t(`merchants.fields.${name}`)}
              value={field.value}
              onChangeText={field.onChange}
              onBlur={field.onBlur}
              error={error && t(`merchants.problems.${error.message as MerchantProblem}`)}
              // The system would offer the user's own address and number.
              autoComplete="off"
              {...KEYBOARDS[name]}
              below={
                name !== 'name' && (
                  <ReadValue value={read[name]?.value} typed={field.value} onUse={field.onChange} />
                )
              }
            />
          )}
        />
      ))}
      <MergeChooser
        merchantId={merchant.id}
        onChoose={(otherId) => submit((changes) => confirmMerge(otherId, { ...stored, ...changes }))}
      />
    </FormLayout>
  );
}

export function MerchantEditorScreen(): ReactElement {
  const { t } = useLocale();
  const { id = '' } = useLocalSearchParams<{ id?: string }>();
  const query = useMerchantPageQuery(id);
  return (
    <StackScreen title={t('merchants.editor.title')}>
      {query.data ? <MerchantEditor {...query.data} /> : <QueryPlaceholder query={query} />}
    </StackScreen>
  );
}
