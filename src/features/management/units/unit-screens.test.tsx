import { screen } from 'expo-router/testing-library';

import { UNIT_ID, UNIT_KEYS } from '../../../../tests/support/fake-services';
import { changeText, getCallInputs, pressControl, renderManage } from '../../../../tests/support/render-manage';

const UNIT_PATH = `/manage/units/${UNIT_ID}`;

describe('unit details', () => {
  test("a new unit has the device's time zone and the default ticket settings", async () => {
    const services = await renderManage('/manage/units/new');

    await changeText('Unit name', 'Harbour');
    await pressControl('button', 'Create unit');

    expect(getCallInputs(services, 'saveUnit')).toMatchObject([
      { name: 'Harbour', timezone: 'Europe/Lisbon', code_prefix: 'A', priority_offset_minutes: 30 },
    ]);
  });

  test('a retried create sends the same unit_id', async () => {
    const services = await renderManage('/manage/units/new');
    await changeText('Unit name', 'Harbour');
    await pressControl('button', 'Create unit');
    await screen.findByText('No connection – retry');

    await pressControl('button', 'Create unit');

    const [firstInput, secondInput] = getCallInputs(services, 'saveUnit');
    expect(secondInput.unit_id).toBe(firstInput.unit_id);
  });

  test('saves a time zone found by search', async () => {
    const services = await renderManage(`${UNIT_PATH}/details`);

    await pressControl('button', /Time zone/);
    await changeText('Search by city or region', 'são paulo');
    await pressControl('radio', /Sao Paulo/);
    await pressControl('button', 'Save');

    expect(getCallInputs(services, 'saveUnit')).toMatchObject([{ unit_id: UNIT_ID, timezone: 'America/Sao_Paulo' }]);
  });

  test('explains an invalid code prefix', async () => {
    await renderManage(`${UNIT_PATH}/details`);

    await changeText('Code prefix', 'A1');
    await pressControl('button', 'Save');

    expect(screen.getByText('Use up to 3 letters from A to Z')).toBeOnTheScreen();
  });

  test('reports an unknown unit', async () => {
    await renderManage('/manage/units/unknown/details');

    expect(await screen.findByText('Not found')).toBeOnTheScreen();
  });
});

describe('rooms and counters', () => {
  test('are in natural order', async () => {
    const room = { id: 'room-0', ...UNIT_KEYS, label: 'Room 10', kind: 'room', active: true };
    await renderManage(`${UNIT_PATH}/rooms`, {
      seedData(database) {
        database.saveDocument('servicePoints', room);
        database.saveDocument('servicePoints', { id: 'room-2', label: 'Room 2' });
      },
    });

    const labels = (await screen.findAllByText(/^Room \d/)).map((text) => text.props.children);

    expect(labels).toEqual(['Room 01', 'Room 2', 'Room 10']);
  });

  test('a new room continues the numbering', async () => {
    const services = await renderManage(`${UNIT_PATH}/rooms`);

    await pressControl('button', 'Add room or counter');
    await pressControl('button', 'Save');

    expect(getCallInputs(services, 'saveServicePoint')).toMatchObject([
      { label: 'Room 03', kind: 'room', active: true },
    ]);
  });

  test('deactivates a room', async () => {
    const services = await renderManage(`${UNIT_PATH}/rooms`);

    await pressControl('button', /Room 01/);
    await pressControl('switch', /In use/);
    await pressControl('button', 'Save');

    expect(getCallInputs(services, 'saveServicePoint')).toMatchObject([{ service_point_id: 'room-1', active: false }]);
  });

  test('asks before closing the sheet drops a typed name', async () => {
    await renderManage(`${UNIT_PATH}/rooms`);
    await pressControl('button', /Room 01/);
    await changeText('Name', 'X-ray');

    await pressControl('button', 'Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('the screen settings', () => {
  test('save the name visibility and the news feed', async () => {
    const feeds = [{ id: 'world', source: 'World Desk', language: 'en' }];
    const services = await renderManage(`${UNIT_PATH}/screen`, { handlers: { listNewsFeeds: () => ({ feeds }) } });

    await pressControl('radio', /Ticket only/);
    await pressControl('radio', /World Desk/);
    await pressControl('button', 'Save');

    expect(getCallInputs(services, 'saveUnitSettings')).toEqual([
      { unit_id: UNIT_ID, max_name_visibility: 'code', news_feed_id: 'world' },
    ]);
  });

  test('load the feeds again on retry', async () => {
    const services = await renderManage(`${UNIT_PATH}/screen`);
    await screen.findByText('Couldn’t load the news feeds.');
    services.functions.handlers.listNewsFeeds = () => ({ feeds: [] });

    await pressControl('button', 'Try again');

    expect(await screen.findByText('Automatic')).toBeOnTheScreen();
  });
});
