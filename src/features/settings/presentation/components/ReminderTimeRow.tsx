import { useState, type ReactElement } from 'react';

import { ActionButton } from '@/components/ActionButton';
import { MomentField } from '@/components/form/MomentField';
import { Row } from '@/components/Row';
import { Sheet } from '@/components/Sheet';
import { useLocale } from '@/src/infrastructure/localization/locale';

type Props = { time: string; onChange: (time: string) => void };

export function ReminderTimeRow({ time, onChange }: Props): ReactElement {
  const { t } = useLocale();
  const [chosen, setChosen] = useState<string | null>(null);
  return (
    <>
      <Row
        icon="schedule"
        title={t('settings.reminderTime')}
        description={time}
        onPress={() => setChosen(time)}
      />
      {chosen !== null && (
        <Sheet title={t('settings.reminderTime')} onClose={() => setChosen(null)}>
          <MomentField mode="time" label={t('settings.timeOfDay')} value={chosen} onChange={setChosen} />
          <ActionButton
            label={t('common.save')}
            disabled={chosen === ''}
            onPress={() => {
              onChange(chosen);
              setChosen(null);
            }}
          />
        </Sheet>
      )}
    </>
  );
}
