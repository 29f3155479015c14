import { DEFAULT_CATEGORIES } from '@/src/features/categories/domain/category';

import { editDraftOf, withInput, withPages, withReading } from '../draft';
import { entering } from '../form/choices';
import { deriveForm } from '../form/deriveForm';
import { contentOf } from '../receiptContent';
import { blank, file, readingOf } from './drafts';

const CONTEXT = {
  saved: null,
  defaults: { currency: 'EUR', returnDays: 14, statutoryMonths: 24 },
  shop: null,
  categoryIds: Object.keys(DEFAULT_CATEGORIES),
  language: 'en',
};

/** A draft with its context, and what a user does to it. Each step gives a new desk. */
export function desk(draft = blank(), given = {}) {
  const context = { ...CONTEXT, ...given };
  const form = deriveForm(draft, context);
  const self = {
    draft,
    context,
    form,
    change: (change) => desk(change(draft), context),
    knowing: (more) => desk(draft, { ...context, ...more }),
    choose: (choice) => desk(withInput(draft, choice(draft.input, form)), context),
    type: (name, text) => self.choose(entering(name, text)),
    withFiles: (...ids) =>
      desk(
        withPages(
          draft,
          ids.map((id) => file(id)),
        ),
        context,
      ),
    read: (...invoices) => desk(withReading(draft, readingOf(...invoices)), context),
    save() {
      const content = contentOf(draft, form, form.values, context.saved);
      const merchantName = form.values.merchant || null;
      return { ...content, id: draft.id, merchantName, items: content.items ?? [], createdAt: Date.now() };
    },
    /** Saves, and begins an edit of the receipt, with `changes` made to it. */
    edit(changes = {}) {
      const saved = { ...self.save(), ...changes };
      return desk(editDraftOf(saved), { ...context, saved });
    },
  };
  return self;
}
