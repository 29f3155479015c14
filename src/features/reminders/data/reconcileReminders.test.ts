import { changeSettings } from '@/src/features/settings/data/settingsStore';
import { readDb } from '@/src/infrastructure/database/database';
import { plusDays } from '@/src/utils/calendar';
import { itemNamed, seedMerchant, seedReceipt, seedTranscript } from '@/test/support/seed';
import { notifications } from '@/test/support/standIns/notifications';
import { travelTo, travelWhileRunning } from '@/test/support/timeZone';

import { askPermissionIfNeeded, reconcileReminders } from './reconcileReminders';
import { listReminders } from './reminderStore';

const returnOnly = { purchaseDate: '2026-05-01', statutoryMonths: 0 };
const held = () => [...notifications.scheduled.values()];
const heldTimes = () =>
  held()
    .map(({ trigger }) => new Date(trigger.date).toISOString())
    .sort();

beforeEach(() => {
  travelTo('Europe/Berlin');
  jest.useFakeTimers({ now: Date.parse('2026-05-01T10:00Z') });
  notifications.permission = { granted: true };
});

afterEach(() => jest.useRealTimers());

test('the system gets both reminders, and gets them anew when timing or language changes', async () => {
  await seedReceipt({ purchaseDate: '2026-05-01', merchantId: await seedMerchant('Lindner') });
  await reconcileReminders();
  expect(heldTimes()).toEqual(['2026-05-12T07:00:00.000Z', '2028-04-01T07:00:00.000Z']);
  expect(held()[0].content).toMatchObject({
    title: 'Return window ends on 15 May 2026',
    body: 'Toaster · Lindner',
  });

  await changeSettings({ returnLeadDays: 1, reminderTime: '18:30', language: 'fr' });
  await reconcileReminders();
  expect(heldTimes()).toEqual(['2026-05-14T16:30:00.000Z', '2028-04-01T16:30:00.000Z']);
  expect(held()[0].content.title).toBe('Le délai de retour expire le 15 mai 2026');
});

test('after a journey, reminders come at 09:00 in the new time zone', async () => {
  await seedReceipt(returnOnly);
  await reconcileReminders();
  travelWhileRunning('America/New_York');
  await reconcileReminders();
  expect(heldTimes()).toEqual(['2026-05-12T13:00:00.000Z']);
});

test('the system holds the soonest 60, and the next moves up when one has fired', async () => {
  await changeSettings({ unlocked: true });
  for (let days = 75; days >= 14; days -= 1) await seedReceipt({ ...returnOnly, returnDays: days });
  const dayOf = (index) => `${plusDays('2026-05-12', index)}T07:00:00.000Z`;
  await reconcileReminders();
  expect(heldTimes()).toEqual(Array.from({ length: 60 }, (_, index) => dayOf(index)));

  jest.setSystemTime(Date.parse('2026-05-12T08:00Z'));
  notifications.fireNext();
  await reconcileReminders();
  expect(heldTimes()).toEqual(Array.from({ length: 60 }, (_, index) => dayOf(index + 1)));
});

test('a reminder that the system delivers late is left to it, and never sent twice', async () => {
  const id = await seedReceipt(returnOnly);
  await reconcileReminders();
  jest.setSystemTime(Date.parse('2026-05-12T07:05Z'));
  await reconcileReminders();
  expect(heldTimes()).toEqual(['2026-05-12T07:00:00.000Z']);

  notifications.fireNext();
  await seedReceipt({ ...returnOnly, notes: 'edited' }, id);
  await reconcileReminders();
  expect(held()).toEqual([]);
  expect(await readDb((db) => listReminders(db, id))).toMatchObject([{ state: 'fired' }]);
});

test('a reminder missed without permission comes once that is given', async () => {
  notifications.permission = { granted: false, canAskAgain: false };
  await seedReceipt(returnOnly);
  await reconcileReminders();
  expect(held()).toEqual([]);

  jest.setSystemTime(Date.parse('2026-05-14T12:00Z'));
  notifications.permission = { granted: true };
  await reconcileReminders();
  expect(heldTimes()).toEqual(['2026-05-14T12:01:00.000Z']);
});

test('a new phone, whose system holds nothing, gets the reminders again', async () => {
  await seedReceipt(returnOnly);
  await reconcileReminders();
  notifications.scheduled.clear();
  await reconcileReminders();
  expect(heldTimes()).toEqual(['2026-05-12T07:00:00.000Z']);
});

test('permission is asked for once, at the first receipt with a deadline ahead', async () => {
  notifications.permission = { granted: false, canAskAgain: true };
  await seedReceipt({ purchaseDate: '2020-01-01' });
  await askPermissionIfNeeded();
  expect(notifications.timesAsked).toBe(0);

  await seedReceipt(returnOnly);
  await askPermissionIfNeeded();
  notifications.permission = { granted: false, canAskAgain: true };
  await askPermissionIfNeeded();
  expect(notifications.timesAsked).toBe(1);
});

test('notifications that are switched off count as denied, whatever the permission says', async () => {
  notifications.permission = { granted: true, status: 'denied', canAskAgain: true };
  const id = await seedReceipt(returnOnly);
  await reconcileReminders();
  expect(held()).toEqual([]);
  expect(await readDb((db) => listReminders(db, id))).toMatchObject([{ handedOver: false }]);
});

test('items that end on another day than the receipt share one reminder a day', async () => {
  const lasting = (name, warrantyMonths) => itemNamed(name, { warrantyMonths });
  const groceries = Array.from({ length: 60 }, (_, index) => itemNamed(`Food ${index}`));
  const id = await seedReceipt({ purchaseDate: '2026-05-01', returnDays: 0, product: 'Washer' });
  await seedTranscript(id, '', [
    ...groceries,
    lasting('Cable', 12),
    lasting('Dryer', 60),
    lasting('Fridge', 60),
  ]);
  await reconcileReminders();
  expect(held().map(({ content }) => [content.title, content.body])).toEqual([
    ['Warranty ends on 1 May 2028', 'Washer'],
    ['Warranty ends on 1 May 2031', 'Dryer, Fridge'],
  ]);

  await seedReceipt({ purchaseDate: '2026-05-01', returnDays: 0, items: groceries }, id);
  await reconcileReminders();
  expect(heldTimes()).toEqual(['2028-04-01T07:00:00.000Z']);
});

test('a shorter lead time reminds again of a receipt that was reminded', async () => {
  await seedReceipt(returnOnly);
  await reconcileReminders();
  jest.setSystemTime(Date.parse('2026-05-12T08:00Z'));
  notifications.fireNext();
  await reconcileReminders();
  await changeSettings({ returnLeadDays: 1 });
  await reconcileReminders();
  expect(heldTimes()).toEqual(['2026-05-14T07:00:00.000Z']);
});

test('without permission a missed reminder keeps its time, and with it is made up for', async () => {
  notifications.permission = { granted: false, canAskAgain: false };
  const id = await seedReceipt(returnOnly);
  jest.setSystemTime(Date.parse('2026-05-13T08:00Z'));
  await reconcileReminders();
  expect(await readDb((db) => listReminders(db, id))).toMatchObject([
    { fireAt: Date.parse('2026-05-12T07:00Z') },
  ]);

  notifications.permission = { granted: true };
  await reconcileReminders();
  expect(heldTimes()).toEqual(['2026-05-13T08:01:00.000Z']);
});
