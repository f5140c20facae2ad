import { encodeDocument, parseDocument } from './documents';

const settingsFields = { org_id: 'org', unit_id: 'unit' };

test('returns null for a document that fails validation', () => {
  expect(parseDocument('tickets', 'ticket', { code: 7 })).toBeNull();
});

test('replaces an out-of-range setting with its default', () => {
  const settings = parseDocument('unitSettings', 'unit', { ...settingsFields, overlay_seconds: 99 });
  expect(settings?.overlay_seconds).toBe(10);
});

test('defaults a missing name visibility to full', () => {
  expect(parseDocument('unitSettings', 'unit', settingsFields)?.max_name_visibility).toBe('full');
});

test('reads an unknown name visibility as code', () => {
  const settings = parseDocument('unitSettings', 'unit', { ...settingsFields, max_name_visibility: 'other' });
  expect(settings?.max_name_visibility).toBe('code');
});

test('encodes timestamps as dates and omits the id', () => {
  const encoded = encodeDocument({ id: 'ticket', position: 5, created_at: 5, called_at: null });
  expect(encoded).toEqual({ position: 5, created_at: new Date(5), called_at: null });
});
