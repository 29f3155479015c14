import { BOUNDS } from '@/protocol/records';
import { MAX_RETURN_DAYS, MAX_WARRANTY_MONTHS } from '@/src/features/settings/domain/settings';
import { MAX_FILE_BYTES, MAX_PAGES } from '@/src/utils/limits';
import { MAX_CENTS } from '@/src/utils/money';

test('a record holds whatever the app lets a user save', () => {
  expect(BOUNDS).toMatchObject({
    fileBytes: MAX_FILE_BYTES,
    pages: MAX_PAGES,
    cents: MAX_CENTS,
    returnDays: MAX_RETURN_DAYS,
    months: MAX_WARRANTY_MONTHS,
  });
});
