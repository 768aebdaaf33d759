import { buildAuthorReport, buildClaim } from '@/test/claims';

import { getDecisionActions } from './decisions';

describe('getDecisionActions', () => {
  it.each([
    ['open', ['dismiss', 'take_down']],
    ['taken_down', ['reinstate']],
    ['appealed', ['uphold', 'reinstate']],
    ['dismissed', []],
    ['reinstated', []],
    ['upheld', []],
  ] as const)('offers a claim that is %s the actions %j', (state, expected) => {
    expect(getDecisionActions(buildClaim(state))).toEqual(expected);
  });

  it('offers no takedown without a work', () => {
    expect(getDecisionActions(buildAuthorReport(), [])).toEqual(['dismiss']);
  });
});
