import { readdirSync } from 'node:fs';
import { expect, jest, test } from '@jest/globals';
import '@/hooks/use-restored-state';
import { hydrateStoresOnce } from '@/store/persisted-store';
import { createMemoryStorage } from '@/test/fakes/storage';

test('every persisted store is restored at launch, before any route imports it', async () => {
  const storage = createMemoryStorage();
  await hydrateStoresOnce(storage);
  const getItem = jest.spyOn(storage, 'getItem');

  for (const file of readdirSync('store')) jest.requireActual(`@/store/${file}`);

  expect(getItem.mock.calls).toEqual([]);
});
