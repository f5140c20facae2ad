import { secureStorage } from './secure-storage';

jest.mock('expo-secure-store', () => {
  const values = new Map();
  function checkKey(key) {
    if (!/^[\w.-]+$/.test(key)) throw new Error(`SecureStore rejects key=${key}`);
    return key;
  }
  return {
    getItem: (key) => values.get(checkKey(key)) ?? null,
    setItem: (key, value) => values.set(checkKey(key), value),
  };
});

test("stores a value under Firebase Auth's key", () => {
  secureStorage.setItem('firebase:authUser:key:[DEFAULT]', 'user');

  expect(secureStorage.getItem('firebase:authUser:key:[DEFAULT]')).toBe('user');
});

test('distinguishes a key from its encoded form', () => {
  secureStorage.setItem('a:b', 'value');

  expect(secureStorage.getItem('a_3a_b')).toBeNull();
});

test('reads a removed value as null', () => {
  secureStorage.setItem('session', 'value');
  secureStorage.removeItem('session');

  expect(secureStorage.getItem('session')).toBeNull();
});
