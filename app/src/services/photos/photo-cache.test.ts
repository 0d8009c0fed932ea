import { fakeServer } from '../../testing/fake-server';
import {
  cachedPhoto,
  dropUnlistedPhotos,
  forgetPhotos,
  loadPhoto,
  prefetchPhotos,
} from './photo-cache';

jest.useFakeTimers();
beforeEach(forgetPhotos);

const paths = count => Array.from({ length: count }, (_, index) => `/photos/${index}`);

test('a photo is fetched once, and is then there without a network', async () => {
  const requests = fakeServer(({ url }) => ({ data: { dataUri: `data:${url}` } }));
  await Promise.all([loadPhoto('/photos/0'), prefetchPhotos([...paths(2), null])]);
  expect(requests).toHaveLength(2);
  fakeServer(() => undefined);
  expect(await loadPhoto('/photos/1')).toBe('data:/photos/1');
});

test('without a network a prefetch gives up at once', async () => {
  const requests = fakeServer(() => undefined);
  await prefetchPhotos(paths(500));
  expect(requests).toHaveLength(3);
});

test('past its budget the oldest photo goes', async () => {
  const dataUri = 'x'.repeat(40_000_000);
  fakeServer(() => ({ data: { dataUri } }));
  for (const path of paths(3)) {
    await loadPhoto(path);
  }
  expect(paths(3).map(path => Boolean(cachedPhoto(path)))).toEqual([false, true, true]);
});

test('a photo goes when its list stops naming it, and no other does', async () => {
  fakeServer(() => ({ data: { dataUri: 'data:' } }));
  dropUnlistedPhotos('roster', ['/photos/0', '/photos/1']);
  dropUnlistedPhotos('pickup', ['/photos/2']);
  await prefetchPhotos(paths(4));
  dropUnlistedPhotos('roster', [null, '/photos/1']);
  expect(paths(4).filter(cachedPhoto)).toEqual(paths(4).slice(1));
});

test('sign-out stops a prefetch, and keeps no photo that was on its way', async () => {
  const requests = fakeServer(() => {
    forgetPhotos();
    return { data: { dataUri: 'data:' } };
  });
  await prefetchPhotos(paths(50));
  expect(requests).toHaveLength(3);
  expect(paths(50).filter(cachedPhoto)).toEqual([]);
});
