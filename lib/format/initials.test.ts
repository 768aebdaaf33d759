import { getInitials } from './initials';

it.each([
  ['marsh light', 'ML'],
  ['Tallow & Thread', 'TT'],
  ['霧島', '霧'],
  ['🌙', '🌙'],
])('abbreviates "%s" as "%s"', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
