import { useState, type ComponentProps, type ReactElement, type ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { Row } from '@/components/Row';
import { SearchField } from '@/components/SearchField';
import { Sheet } from '@/components/Sheet';
import { useLocale } from '@/src/infrastructure/localization/locale';

import { matchingNames } from '../../domain/directory';

const SEARCH_FROM = 7;
const MOST_SHOWN = 25;

type Props<Option> = {
  title: string;
  searchLabel: string;
  options: readonly Option[];
  rowOf: (option: Option) => Pick<ComponentProps<typeof Row>, 'title' | 'description' | 'icon'>;
  onChoose: (option: Option) => void;
  onClose: () => void;
  /** Shown above the options. */
  children?: ReactNode;
};

/** One of many options, narrowed by a search over each one's `nameFolded`. */
export function ChooserSheet<Option extends { id: string; nameFolded: string }>(
  props: Props<Option>,
): ReactElement {
  const { title, searchLabel, options, rowOf, onChoose, onClose, children } = props;
  const { t } = useLocale();
  const [text, setText] = useState('');
  const matches = matchingNames(options, text);
  return (
    <Sheet title={title} onClose={onClose}>
      {children}
      {options.length >= SEARCH_FROM && <SearchField label={searchLabel} value={text} onChange={setText} />}
      {matches.slice(0, MOST_SHOWN).map((option) => (
        <Row key={option.id} look="sheet" {...rowOf(option)} onPress={() => onChoose(option)} />
      ))}
      {(matches.length === 0 || matches.length > MOST_SHOWN) && (
        <AppText variant="caption" color="muted" centered>
          {t(matches.length === 0 ? 'merchants.chooser.none' : 'merchants.chooser.more')}
        </AppText>
      )}
    </Sheet>
  );
}
