import { listUniqueItems } from './uniqueItems';

it('lists an item that arrives on two pages once, at its first index', () => {
  const pages = [{ items: [{ id: 'a' }, { id: 'b' }] }, { items: [{ id: 'c' }, { id: 'a' }] }];

  expect(listUniqueItems({ pages }).map(({ id }) => id)).toEqual(['a', 'b', 'c']);
});
