import { computeCoverDesign } from './design';

describe('computeCoverDesign', () => {
  it('takes the palette from byte 0 and the motif from byte 1 of the SHA-256', async () => {
    // SHA-256("abc") starts with 0xba (186) and 0x78 (120); SHA-256("") with 0xe3 and 0xb0.
    expect(await computeCoverDesign('abc')).toEqual({ paletteIndex: 6, motifIndex: 0 });
    expect(await computeCoverDesign('')).toEqual({ paletteIndex: 11, motifIndex: 2 });
  });

  it('uses all 72 combinations of palette and motif', async () => {
    const workIds = Array.from({ length: 2000 }, (_, index) => `work-${index}`);

    const designs = await Promise.all(workIds.map(computeCoverDesign));

    expect(new Set(designs.map((design) => JSON.stringify(design))).size).toBe(72);
  });
});
