import { capPrivacy, maskName } from './name-privacy';

const NAMES = [
  ['Maria da Silva Santos', 'Maria da Silva Santos', 'Maria S.'],
  ['  joão   ávila ', 'joão ávila', 'joão Á.'],
  ['joão a\u0301vila', 'joão ávila', 'joão Á.'],
  ['Cher', 'Cher', 'Cher'],
  ['Santos, Maria', 'Maria Santos', 'Maria S.'],
  ['Santos,Maria', 'Maria Santos', 'Maria S.'],
  ['Maria Santos,', 'Maria Santos', 'Maria S.'],
  ['John Smith, Jr.', 'John Smith, Jr.', 'John S.'],
  ['Maria Santos, MD', 'Maria Santos, MD', 'Maria S.'],
  ['Ana (Costa)', 'Ana (Costa)', 'Ana C.'],
  ['Ana Costa 912345678', 'Ana Costa 912345678', 'Ana C.'],
  ['حداد، ليلى', 'ليلى حداد', 'ليلى ح.'],
  ['عبد الرحمن الشامي', 'عبد الرحمن الشامي', 'عبد الرحمن ش.'],
  ['Smith, Dr. John', 'Dr. John Smith', 'John S.'],
  ['Dr. John Smith', 'Dr. John Smith', 'John S.'],
  ['MRS JANE SMITH', 'MRS JANE SMITH', 'JANE S.'],
  ['Prof. Dr. Ana Lima', 'Prof. Dr. Ana Lima', 'Ana L.'],
  ['Doña Lucía García', 'Doña Lucía García', 'Lucía G.'],
  ['Sr.ª Maria da Silva', 'Sr.ª Maria da Silva', 'Maria S.'],
  ['Mme Camille Martin', 'Mme Camille Martin', 'Camille M.'],
  ['Dott.ssa Giulia Rossi', 'Dott.ssa Giulia Rossi', 'Giulia R.'],
  ['د. عبد الرحمن الشامي', 'د. عبد الرحمن الشامي', 'عبد الرحمن ش.'],
  ['الأستاذة ليلى حداد', 'الأستاذة ليلى حداد', 'ليلى ح.'],
  ['Dr. Smith', 'Dr. Smith', 'Dr. S.'],
  ['Dr. Smith 912345678', 'Dr. Smith 912345678', 'Dr. S.'],
  ['Mrs da Silva', 'Mrs da Silva', 'Mrs S.'],
  ['Don Smith', 'Don Smith', 'Don S.'],
  ['Drew John Smith', 'Drew John Smith', 'Drew S.'],
];

test.each(NAMES)('masks %j as %j in full and %j with an initial', (name, full, initial) => {
  expect([maskName(name, 'full'), maskName(name, 'initial'), maskName(name, 'code')]).toEqual([full, initial, null]);
});

test.each(NAMES)('leaves the masked forms of %j unchanged', (_name, full, initial) => {
  expect([maskName(full, 'full'), maskName(initial, 'initial')]).toEqual([full, initial]);
});

test.each([null, '', '  ', ',', '-', '\u200b'])('treats %j as no name', (name) => {
  expect([maskName(name, 'full'), maskName(name, 'initial')]).toEqual([null, null]);
});

test.each([
  ['full', 'initial', 'initial'],
  ['code', 'full', 'code'],
  ['full', 'full', 'full'],
])('caps %s by %s to %s', (privacy, maxVisibility, expected) => {
  expect(capPrivacy(privacy, maxVisibility)).toBe(expected);
});
