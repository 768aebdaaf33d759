import { getStarsAtOffset } from './stars';

describe('getStarsAtOffset', () => {
  it('divides the row into ten half-star steps', () => {
    const offsets = [5, 15, 25, 35, 45, 55, 65, 75, 85, 95];

    const ratings = offsets.map((offset) => getStarsAtOffset(offset, 100));

    expect(ratings).toEqual([0.5, 1, 1.5, 2, 2.5, 3, 3.5, 4, 4.5, 5]);
  });

  it('holds the nearest step when a drag leaves the row', () => {
    expect([-40, 140].map((offset) => getStarsAtOffset(offset, 100))).toEqual([0.5, 5]);
  });
});
