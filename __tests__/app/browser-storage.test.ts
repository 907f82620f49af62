/** A localStorage with room for three values. */
function smallStorage() {
  const values = {};
  return Object.setPrototypeOf(values, {
    getItem: key => values[key] ?? null,
    removeItem: key => delete values[key],
    setItem(key, value) {
      if (Object.keys({...values, [key]: value}).length > 3) {
        throw new Error('QuotaExceededError');
      }
      values[key] = value;
    },
  });
}

test('a full browser gives up just enough cache for the outbox, and nothing else', async () => {
  Object.assign(global, {localStorage: smallStorage(), addEventListener() {}});
  const {vaults} = require('../../src/services/storage.web');
  const session = (await vaults.open('session'))!;
  const outbox = (await vaults.open('outbox'))!;
  ['credentials', 'cache/1', 'cache/2'].forEach(key => session.set(key, 'x'));

  expect(() => session.set('cache/3', 'x')).toThrow();
  outbox.set('first', 'x');
  expect(session.keys()).toEqual(['credentials', 'cache/2']);
  outbox.set('second', 'x');
  expect(() => outbox.set('third', 'x')).toThrow();
  expect([...session.keys(), ...outbox.keys()]).toEqual([
    'credentials',
    'first',
    'second',
  ]);
});
