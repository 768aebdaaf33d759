import { buildProgress, buildSampleWork } from '@/test/library';

import { createLibraryEntry } from './libraryWrites';

describe('createLibraryEntry', () => {
  it('leaves out the chapter list, which would make a queued write as large as the work', () => {
    expect(createLibraryEntry(buildSampleWork()).work).not.toHaveProperty('chapters');
  });

  it('names the chapter that holds the progress', () => {
    const work = buildSampleWork({ viewer: { progress: buildProgress(2, 40) } });

    expect(createLibraryEntry(work).progressChapter).toEqual({ title: 'Tide 2', number: 2 });
  });
});
