import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';

import { COVER_PALETTES, MOTIF_COUNT, type CoverDesign } from './palettes';

/** Byte 0 of the SHA-256 of `workId` selects the palette and byte 1 the motif, on every device. */
export async function computeCoverDesign(workId: string): Promise<CoverDesign> {
  const hexDigest = await digestStringAsync(CryptoDigestAlgorithm.SHA256, workId);
  return {
    paletteIndex: parseInt(hexDigest.slice(0, 2), 16) % COVER_PALETTES.length,
    motifIndex: parseInt(hexDigest.slice(2, 4), 16) % MOTIF_COUNT,
  };
}
