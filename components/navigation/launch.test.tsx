import { waitFor } from '@testing-library/react-native';
import { useEffect } from 'react';

import * as discovery from '@/components/discovery/discoverScreen';
import { renderRoute } from '@/test/render';

it('mounts Discover once at launch', async () => {
  const onMount = jest.fn<void, []>();
  jest.spyOn(discovery, 'DiscoverScreen').mockImplementation(function FakeDiscoverScreen() {
    useEffect(() => onMount(), []);
    return <></>;
  });

  const { getPathname } = await renderRoute('/');
  await waitFor(() => expect(getPathname()).toBe('/discover'));

  expect(onMount).toHaveBeenCalledTimes(1);
});
