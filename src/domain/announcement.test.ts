import { buildAnnouncement } from './announcement';

function buildTestAnnouncement({ name = 'Maria Santos', privacy = 'initial', ...settings } = {}) {
  return buildAnnouncement(
    { ticket_code: 'XPTO1', customer_name: name, service_point_label: 'Room 02' },
    { call_mode: 'name', phrase_template: '', language: 'en', max_name_visibility: 'full', ...settings },
    privacy,
  );
}

test('shows the masked name in capitals and speaks it as typed', () => {
  expect(buildTestAnnouncement()).toMatchObject({
    title: 'MARIA S.',
    servicePointLabel: 'ROOM 02',
    speechText: 'Maria S., please go to Room 02',
  });
});

test.each([
  ['in code mode', { call_mode: 'code' }],
  ['with a blank name', { name: ' ' }],
  ['with ticket-only privacy', { privacy: 'code' }],
  ['when the unit forbids names', { privacy: 'full', max_name_visibility: 'code' }],
])('announces by code %s', (_description, options) => {
  expect(buildTestAnnouncement(options)).toMatchObject({
    title: 'XPTO1',
    speechText: 'X-P-T-O-1, please go to Room 02',
  });
});

test('spells the code beside a name', () => {
  const { speechText } = buildTestAnnouncement({ phrase_template: '{name}, ticket {code}, to {room}' });
  expect(speechText).toBe('Maria S., ticket X-P-T-O-1, to Room 02');
});

test.each([
  ['{name}, ticket {code}, to {room}', 'ticket X-P-T-O-1, to Room 02'],
  ['Ticket {code}, {name}, to {room}', 'Ticket X-P-T-O-1, to Room 02'],
  ['Ticket {code} ({name}) to {room}', 'Ticket X-P-T-O-1 to Room 02'],
  ['{room}: {code}, {name}.', 'Room 02: X-P-T-O-1.'],
])('says the code once for %j', (template, expected) => {
  expect(buildTestAnnouncement({ call_mode: 'code', phrase_template: template }).speechText).toBe(expected);
});

test.each(['{room}', 'A$&B'])('does not expand the name %j', (name) => {
  expect(buildTestAnnouncement({ name }).speechText).toBe(`${name}, please go to Room 02`);
});

test("uses the default template of the unit's language", () => {
  expect(buildTestAnnouncement({ language: 'pt-BR' }).speechText).toBe('Maria S., por favor dirija-se a Room 02');
});
