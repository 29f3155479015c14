import { useRoute } from '@react-navigation/native';
import { getStringAsync } from 'expo-clipboard';
import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';

import { ActionButton } from '@/components/ActionButton';
import { FormLayout } from '@/components/form/FormLayout';
import { TextField } from '@/components/form/TextField';
import { FailureNotice, Notice } from '@/components/Notice';
import { LoadingPlaceholder } from '@/components/Placeholder';
import { Row, RowGroup } from '@/components/Row';
import { StackScreen } from '@/components/Screen';
import { useAction } from '@/components/useAction';
import { parseWebAddress } from '@/src/shops/webAddress';
import { useLocale } from '@/src/infrastructure/localization/locale';

import { readOrder } from '../../domain/sharedOrder';
import { takeInOrder } from '../intake';
import { useOpenDestination } from '../useOpenDestination';

function LinkIntake({ sharedText }: { sharedText: string }): ReactElement {
  const { t } = useLocale();
  const open = useOpenDestination();
  const { run, busy, failure } = useAction();
  const [text, setText] = useState(sharedText);
  const order = useMemo(() => readOrder(text), [text]);
  const isRefused = 'refusal' in order;
  const [isPassingOn, setPassingOn] = useState(!isRefused);
  const [showsRefusal, setShowsRefusal] = useState(sharedText !== '');
  const [isClipboardEmpty, setClipboardEmpty] = useState(false);

  async function submit(): Promise<void> {
    setShowsRefusal(true);
    if (isRefused) return;
    await run(async () => {
      const destination = await takeInOrder(order);
      if (destination) open(destination);
      else setPassingOn(false);
    });
  }

  async function paste(): Promise<void> {
    // A refusal to let the app read the clipboard comes as an empty text on iOS and as an error in a browser.
    const copied = await getStringAsync().catch(() => '');
    setClipboardEmpty(copied === '');
    setShowsRefusal(copied !== '');
    if (copied) setText(copied);
  }

  const isPassedOn = useRef(false);
  useEffect(() => {
    if (!isPassingOn || isPassedOn.current) return;
    isPassedOn.current = true;
    void submit();
  });

  if (isPassingOn && !failure) return <LoadingPlaceholder />;
  return (
    <FormLayout
      footer={
        <>
          <FailureNotice code={failure} />
          <ActionButton label={t('intake.go')} busy={busy} onPress={submit} />
        </>
      }
    >
      <TextField
        label={t('intake.field')}
        value={text}
        onChangeText={(typed) => {
          setText(typed);
          setShowsRefusal(false);
          setClipboardEmpty(false);
        }}
        error={showsRefusal && isRefused ? t(`intake.refusals.${order.refusal}`) : undefined}
        hint={t(isClipboardEmpty ? 'intake.clipboardEmpty' : 'intake.hint')}
        placeholder="https://"
        autoCapitalize="none"
        autoCorrect={false}
        multiline
      />
      <ActionButton kind="tinted" icon="content-paste" label={t('intake.paste')} onPress={paste} />
      {!isRefused && (
        <RowGroup>
          {order.link && (
            <Row
              icon="link"
              title={order.link.merchant || t('intake.unknownShop')}
              description={parseWebAddress(order.link.url)?.host}
            />
          )}
          {order.text !== undefined && (
            <Row icon="notes" title={t('intake.text.title')} description={t('intake.text.description')} />
          )}
        </RowGroup>
      )}
      <Notice tone="neutral" icon="lock-outline" text={t('intake.privacy')} />
    </FormLayout>
  );
}

/** With a link or an order in `text`, it leads straight to Review. Otherwise it is the "Paste a link" form. */
export function ShareScreen(): ReactElement {
  const { t } = useLocale();
  // useLocalSearchParams would decode the text a second time, which breaks a link that holds escapes.
  const { text, url } = (useRoute().params ?? {}) as Record<string, string | string[] | undefined>;
  const sharedText = [text, url].flat().filter(Boolean).join('\n');
  return (
    <StackScreen title={t('capture.pasteLink')}>
      <LinkIntake key={sharedText} sharedText={sharedText} />
    </StackScreen>
  );
}
