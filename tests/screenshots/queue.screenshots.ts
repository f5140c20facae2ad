import { randomUUID } from 'node:crypto';

import { DAY_MS, MINUTE_MS } from '@/domain/unit-time';

import { expect } from '../support/e2e-fixtures';
import { seedTicket, seedTickets } from '../support/queue-actions';
import { createTestOrganisation, emulatorAdmin, updateStoredDocument } from '../support/test-organisation';
import { testEachVariant } from './staff-variants';

const NAMES = ['Daniel Okafor', 'Amara Diallo', 'Tomás Ribeiro', null, 'Grace Walker', 'Yusuf Kaya', 'Chloé Martin'];

const getMinutesAgoMs = (minutes) => Date.now() - minutes * MINUTE_MS;

async function createBusyClinic(content, calledFields = {}) {
  const organisation = await createTestOrganisation({
    unit: { name: content.unitName },
  });
  await updateStoredDocument('servicePoints', organisation.room1.id, { label: content.roomLabel });
  const waitingFields = Array.from({ length: 17 }, (_, index) => ({
    code: `A${43 + index}`,
    customer_name: index === 1 ? content.staffName : NAMES[index % NAMES.length],
    created_at: getMinutesAgoMs(24 - index),
    is_priority: index === 1,
    needs_assistance: index === 1,
    service_point_id: index === 2 ? organisation.room2.id : null,
  }));
  await seedTickets(organisation, waitingFields);
  await seedTicket(organisation, 'called', {
    code: content.code,
    customer_name: content.customerName,
    created_at: getMinutesAgoMs(26),
    ...calledFields,
  });
  await seedTicket(organisation, 'in_service', {
    code: 'A41',
    customer_name: 'Omar Haddad',
    service_point_id: organisation.room2.id,
    started_at: getMinutesAgoMs(4),
  });
  return organisation;
}

testEachVariant('the queue and its sheets', async ({ t, content, openApp }) => {
  const { admin } = await createBusyClinic(content);
  const { page, getControl, pressButton, fillField, waitForText, captureScreen, captureState } = await openApp({
    user: admin,
  });
  await captureScreen('queue', content.customerName);

  await pressButton('A44,');
  await captureState('queue-actions', t('queue.actions.moveToFront'));
  await pressButton(t('queue.actions.edit'));
  await captureState('queue-edit', t('queue.form.name'));
  await pressButton(t('common.close'));

  await pressButton(t('queue.room.change', { room: content.roomLabel }));
  await captureState('queue-rooms', t('queue.room.chooseHint'));
  await pressButton(t('common.close'));

  await pressButton(t('queue.bar.ticket'));
  await fillField(t('queue.form.name'), content.customerName);
  await captureScreen('queue-new-ticket');
  await fillField(t('queue.form.code'), 'a43');
  await pressButton(t('queue.form.add'));
  await captureState('queue-new-ticket-duplicate', t('errors.duplicate_code', { code: 'A43' }));
  await fillField(t('queue.form.code'), content.code.replace(/.$/, '0'));
  await pressButton(t('queue.form.add'));
  await waitForText(t('queue.form.addedHint'));
  await expect(getControl('button', t('common.done'))).toBeEnabled();
  await captureState('queue-ticket-added');
  await pressButton(t('common.done'));

  await pressButton(t('queue.actions.start'));
  await expect(getControl('button', t('queue.actions.done'))).toHaveAttribute('aria-busy', 'false');
  await captureState('queue-in-service');
  await pressButton(t('queue.actions.forward'));
  await captureState('queue-forward', t('queue.forward.message'));
  await pressButton(t('common.close'));

  await pressButton(t('queue.notice.title'));
  await captureState('queue-notice', t('queue.notice.hint'));
  await pressButton(t('common.close'));

  await pressButton(t('queue.waiting.search'));
  await fillField(t('queue.waiting.search'), 'maria');
  await captureState('queue-search');
  await fillField(t('queue.waiting.search'), 'zzz');
  await captureState('queue-search-empty', t('queue.waiting.noMatchMessage'));
  await pressButton(t('common.cancel'));

  await page.context().setOffline(true);
  await waitForText(t('queue.unit.reconnecting'));
  await pressButton(t('queue.bar.callNextCode', { code: 'A43' }));
  await captureState('queue-offline', t('errors.network'));
});

testEachVariant('the warnings', async ({ t, content, openApp }) => {
  const flags = { needs_assistance: true, is_priority: true };
  const organisation = await createBusyClinic(content, { ...flags, call_count: 3 });
  await seedTicket(organisation, 'waiting', { ...flags, code: 'MMMM0000', created_at: Date.now() - DAY_MS });
  await updateStoredDocument('unitSettings', organisation.unit.id, { notice_text: t('queue.notice.placeholder') });
  await emulatorAdmin.writeDocuments('displayHeartbeats', [
    { ...organisation.unitKeys, user_id: randomUUID(), last_seen_at: getMinutesAgoMs(10) },
  ]);

  const { pressButton, captureScreen, captureState } = await openApp({ user: organisation.operator });
  await captureScreen('queue-warnings', t('queue.display.offline'));
  await pressButton(t('queue.stale.action'));
  await captureState('queue-stale-tickets', t('queue.stale.message'));
  await pressButton(t('common.close'));
  await pressButton(t('queue.actions.noShow'));
  await captureState('queue-no-show', t('queue.confirm.message'));
});
