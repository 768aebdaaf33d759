import { getAxisMaximum, getSlotIndex } from './chartScale';

describe('getAxisMaximum', () => {
  it.each([
    [0, 2],
    [3, 4],
    [5, 6],
    [100, 100],
    [147, 160],
    [2085, 3000],
  ])('rounds %d up to %d', (maxValue, expected) => {
    expect(getAxisMaximum(maxValue)).toBe(expected);
  });
});

describe('getSlotIndex', () => {
  it('returns the slot under the position', () => {
    expect(getSlotIndex(155, 300, 30)).toBe(15);
  });

  it('clamps a position outside the plot', () => {
    expect([getSlotIndex(-20, 300, 30), getSlotIndex(400, 300, 30)]).toEqual([0, 29]);
  });
});
