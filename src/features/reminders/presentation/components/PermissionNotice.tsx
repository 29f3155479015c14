import type { ReactElement } from 'react';

import { ActionButton } from '@/components/ActionButton';
import { Notice } from '@/components/Notice';
import { useAction } from '@/components/useAction';
import { useLocale } from '@/src/infrastructure/localization/locale';

import { reconcileReminders } from '../../data/reconcileReminders';
import { reminderScheduler } from '../../data/reminderScheduler';

export function PermissionNotice({ canAsk }: { canAsk: boolean }): ReactElement {
  const { t } = useLocale();
  const { run } = useAction();
  const remedy = canAsk
    ? () => reminderScheduler.requestPermission().then(reconcileReminders)
    : reminderScheduler.openSettings;
  return (
    <Notice
      tone="warning"
      icon="notifications-off"
      text={t(remedy ? 'reminders.denied' : 'reminders.deniedInBrowser')}
    >
      {remedy && (
        <ActionButton
          kind="quiet"
          label={t(canAsk ? 'reminders.allow' : 'common.openSettings')}
          onPress={() => run(remedy)}
        />
      )}
    </Notice>
  );
}
