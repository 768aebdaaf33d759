import { describeExportFile } from './exportFile';

describe('describeExportFile', () => {
  it.each([
    ['replaces reserved characters', 'Ash: 1/2?', 'Ash 1 2.epub'],
    ['keeps letters of any script', '雾中的灯塔', '雾中的灯塔.epub'],
    ['removes leading dots', '../.ash', 'ash.epub'],
    ['names a work with no usable title', '???', 'Untitled.epub'],
    ['shortens a long title', '𠮷'.repeat(120), `${'𠮷'.repeat(60)}.epub`],
  ])('%s', (_rule, title, expected) => {
    expect(describeExportFile(title, 'epub').name).toBe(expected);
  });
});
