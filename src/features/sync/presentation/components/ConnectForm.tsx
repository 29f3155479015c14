import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import type { TextInput } from 'react-native';

import { ActionButton } from '@/components/ActionButton';
import { AppText } from '@/components/AppText';
import { askUser } from '@/components/askUser';
import { FormLayout } from '@/components/form/FormLayout';
import { TextField } from '@/components/form/TextField';
import { FailureNotice, Notice } from '@/components/Notice';
import { useAction } from '@/components/useAction';
import { HttpError } from '@/src/infrastructure/api/httpCaller';
import { readDb } from '@/src/infrastructure/database/database';
import { useLocale } from '@/src/infrastructure/localization/locale';
import type { TextKey, Translate } from '@/src/infrastructure/localization/texts';

import { receiptsAtStake } from '../../data/connection';
import { problemOf } from '../../data/syncApi';
import { connectDevice, lookUpCode } from '../../data/syncRunner';
import { parseServerAddress } from '../../domain/serverAddress';

type Errors = { address?: TextKey; code?: TextKey };

/** Rethrows what is not the server's doing. */
function errorsOf(error: unknown): Errors {
  if (error instanceof HttpError && error.status === 429) return { code: 'sync.errors.too-many-tries' };
  const problem = problemOf(error);
  if (problem === 'signed-out') return { code: 'sync.errors.wrong-code' };
  if (problem === 'unreachable' || problem === 'server-error') return { address: `sync.errors.${problem}` };
  if (problem === 'app-outdated' || problem === 'server-outdated')
    return { address: `sync.status.${problem}` };
  throw error;
}

/** False if the user, asked whether these receipts belong in that account, says no. */
async function connectWithConsent(address: string, code: string, t: Translate): Promise<boolean> {
  const account = await lookUpCode(address, code);
  const count = await readDb((db) => receiptsAtStake(db, account));
  if (count > 0) {
    const answer = await askUser({
      title: t('sync.account.question', { count, account: account.name }),
      text: `${t('sync.account.holds', { count: account.receipts, account: account.name })} ${t('sync.account.consequence')}`,
      choices: [
        { answer: 'connect', label: t('sync.account.confirm') },
        { answer: 'cancel', label: t('common.cancel'), kind: 'quiet' },
      ],
    });
    if (answer !== 'connect') return false;
  }
  await connectDevice(address, code, account.id);
  return true;
}

type Props = {
  knownAddress: string | null;
  onConnected: () => void;
  /** Shown above the fields. */
  children: ReactNode;
};

export function ConnectForm({ knownAddress, onConnected, children }: Props): ReactElement {
  const { t } = useLocale();
  const { run, busy, failure } = useAction();
  const [address, setAddress] = useState(knownAddress ?? '');
  const [code, setCode] = useState('');
  const [errors, setErrors] = useState<Errors>({});
  const codeInput = useRef<TextInput>(null);
  const typed = parseServerAddress(address);
  // A single word counts as a local name, but is mostly an address that is still being typed.
  const isSettled = code !== '' || /[.:]/.test(address);
  const isUnencrypted = isSettled && 'address' in typed && typed.address.startsWith('http:');

  const connect = (): Promise<void> =>
    run(async () => {
      const noCode = code.trim() === '';
      setErrors({
        address: 'problem' in typed ? `sync.errors.${typed.problem}` : undefined,
        code: noCode ? 'sync.errors.no-code' : undefined,
      });
      if ('problem' in typed || noCode) return;
      await connectWithConsent(typed.address, code, t).then(
        (connected) => connected && onConnected(),
        (error) => setErrors(errorsOf(error)),
      );
    });

  const footer = (
    <>
      <FailureNotice code={failure} />
      <ActionButton label={t('sync.connect')} busy={busy} onPress={connect} />
    </>
  );
  return (
    <FormLayout footer={footer}>
      {children}
      <TextField
        label={t('sync.address')}
        hint={t('sync.addressHint')}
        error={errors.address && t(errors.address)}
        value={address}
        onChangeText={setAddress}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="next"
        onSubmitEditing={() => codeInput.current?.focus()}
      />
      {isUnencrypted && <Notice tone="warning" icon="lock-open" text={t('sync.unencrypted')} />}
      <TextField
        ref={codeInput}
        label={t('sync.code')}
        hint={t('sync.codeHint')}
        error={errors.code && t(errors.code)}
        value={code}
        onChangeText={setCode}
        maxLength={40}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={connect}
      />
      <AppText variant="caption" color="muted">
        {t('sync.uploadsEverything')}
      </AppText>
    </FormLayout>
  );
}
