import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { ActionButton } from '@/components/ActionButton';
import { FormLayout } from '@/components/form/FormLayout';
import { FailureNotice, Notice } from '@/components/Notice';
import { QueryPlaceholder } from '@/components/Placeholder';
import { StackScreen } from '@/components/Screen';
import { useAction } from '@/components/useAction';
import { useToday } from '@/components/useToday';
import { sellerContactOf, type SellerContact } from '@/src/features/merchants/data';
import { findReceipt } from '@/src/features/receipts/data';
import type { Receipt } from '@/src/features/receipts/domain';
import { readDb, type Db } from '@/src/infrastructure/database/database';
import { useLocale } from '@/src/infrastructure/localization/locale';
import { translatorFor } from '@/src/infrastructure/localization/texts';
import { queries } from '@/src/infrastructure/state/queries';

import { composeMail } from '../../data/composeMail';
import { originalsOf, readOriginal } from '../../data/originals';
import type { Handover } from '../../data/OutgoingMail';
import { likeliestClaim } from '../../domain/claim';
import { claimMail } from '../claimMail';
import { ClaimChoices } from '../components/ClaimChoices';
import { MailPreview } from '../components/MailPreview';

type Parties = { receipt: Receipt; seller: SellerContact };

async function readParties(db: Db, id: string): Promise<Parties | null> {
  const receipt = await findReceipt(db, id);
  return receipt && { receipt, seller: await sellerContactOf(db, receipt) };
}

const { useClaimPartiesQuery } = queries.injectEndpoints({
  endpoints: (build) => ({
    claimParties: build.query<Parties | null, string>({
      query: (id) => () => readDb((db) => readParties(db, id)),
      providesTags: ['receipts', 'merchants'],
      // The first choices are made from it, so it must not be an earlier visit's.
      keepUnusedDataFor: 0,
    }),
  }),
});

function ClaimForm({ receipt, seller }: Parties): ReactElement {
  const { t, language } = useLocale();
  const today = useToday();
  const { run, busy, failure } = useAction();
  const [claim, setClaim] = useState(() => likeliestClaim(receipt, today, language));
  const [handover, setHandover] = useState<Handover | null>(null);
  const originalsIn = (proof: Receipt) => originalsOf(proof, translatorFor(claim.language));

  const write = (proof: Receipt): Promise<void> =>
    run(async () => {
      setHandover(null);
      const files = await Promise.all(originalsIn(proof).map(readOriginal));
      const way = await composeMail({ ...claimMail(proof, claim, today), to: seller.email, files });
      setHandover(way === 'mailLink' && files.length === 0 ? null : way);
    });

  return (
    <FormLayout
      footer={
        <>
          <FailureNotice code={failure} />
          {(failure === 'page-missing' || failure === 'page-damaged') && (
            <ActionButton
              kind="tinted"
              label={t('claims.writeWithout')}
              onPress={() => write({ ...receipt, pages: [] })}
            />
          )}
          {handover && handover !== 'composer' && <Notice text={t(`claims.handover.${handover}`)} />}
          <ActionButton icon="mail" label={t('claims.write')} busy={busy} onPress={() => write(receipt)} />
        </>
      }
    >
      <ClaimChoices receipt={receipt} claim={claim} today={today} onChange={setClaim} />
      <MailPreview seller={seller} mail={claimMail(receipt, claim, today)} originals={originalsIn(receipt)} />
    </FormLayout>
  );
}

export function ClaimScreen(): ReactElement {
  const { t } = useLocale();
  const { id = '' } = useLocalSearchParams<{ id?: string }>();
  const query = useClaimPartiesQuery(id);
  const parties = query.currentData;
  return (
    <StackScreen title={t('claims.title')}>
      {parties ? <ClaimForm key={id} {...parties} /> : <QueryPlaceholder query={query} />}
    </StackScreen>
  );
}
