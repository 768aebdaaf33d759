import { createAccountStorage } from '@/lib/storage/accountStorage';
import { buildClaim } from '@/test/claims';

import { takeDecisionNotices } from './decisionNotices';

const storage = createAccountStorage('author-1');
const recent = { updatedAt: new Date().toISOString() };

describe('takeDecisionNotices', () => {
  it('announces a takedown once, also to concurrent callers', async () => {
    const claims = [buildClaim('taken_down', recent)];

    const results = await Promise.all([1, 2].map(() => takeDecisionNotices(storage, claims)));

    expect(results.flat()).toMatchObject([{ message: '“The Gilded Hour” was taken down.' }]);
  });

  it('announces a later decision on the same claim', async () => {
    await takeDecisionNotices(storage, [buildClaim('taken_down', recent)]);
    const updatedAt = new Date(Date.now() + 1000).toISOString();

    const notices = await takeDecisionNotices(storage, [buildClaim('upheld', { updatedAt })]);

    expect(notices).toHaveLength(1);
  });

  it('skips old decisions on a new device', async () => {
    expect(await takeDecisionNotices(storage, [buildClaim('taken_down')])).toEqual([]);
  });

  it.each(['open', 'dismissed', 'appealed'] as const)('skips a claim that is %s', async (state) => {
    expect(await takeDecisionNotices(storage, [buildClaim(state, recent)])).toEqual([]);
  });
});
