import { useState, type ReactElement } from 'react';

import { useLocale } from '@/src/infrastructure/localization/locale';
import { toCalendarDate, today, toLocalMoment } from '@/src/utils/calendar';

import { PickerOpener } from './PickerOpener';
import { SystemPicker } from './SystemPicker';

export type MomentControlProps = {
  mode: 'date' | 'time';
  label: string;
  /** `YYYY-MM-DD` or `HH:mm`; empty for none. */
  value: string;
  onChange: (value: string) => void;
  onFocus?: () => void;
  invalid?: boolean;
};

const MODES = {
  date: {
    icon: 'calendar-today',
    read: (value: string) => toLocalMoment(value || today()),
    write: toCalendarDate,
  },
  time: {
    icon: 'schedule',
    read: (value: string) => toLocalMoment(today(), Number(value.slice(0, 2)), Number(value.slice(3))),
    write: (moment: Date) => moment.toTimeString().slice(0, 5),
  },
} as const;

export function MomentControl({
  mode,
  label,
  value,
  onChange,
  onFocus,
  invalid,
}: MomentControlProps): ReactElement {
  const { t, formatDate } = useLocale();
  const [open, setOpen] = useState(false);
  const { icon, read, write } = MODES[mode];
  const shownDate = (): string => (value ? formatDate(value) : t('common.chooseDate'));

  return (
    <>
      <PickerOpener
        label={label}
        shown={mode === 'date' ? shownDate() : value}
        icon={icon}
        empty={!value}
        invalid={invalid}
        onPress={() => {
          onFocus?.();
          setOpen(true);
        }}
      />
      {open && (
        <SystemPicker
          mode={mode}
          title={label}
          initial={read(value)}
          onClose={(picked) => {
            setOpen(false);
            if (picked) onChange(write(picked));
          }}
        />
      )}
    </>
  );
}
