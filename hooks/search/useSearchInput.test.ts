import { act, renderHook } from '@testing-library/react-native';

import { useSearchInput } from './useSearchInput';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('useSearchInput', () => {
  it('updates the query 300 ms after the last keystroke', () => {
    const { result } = renderHook(useSearchInput);
    act(() => result.current.changeInput('sa'));
    act(() => jest.advanceTimersByTime(200));
    act(() => result.current.changeInput('salt'));

    act(() => jest.advanceTimersByTime(299));
    const textBeforeDelay = result.current.query.text;
    act(() => jest.advanceTimersByTime(1));

    expect(textBeforeDelay).toBe('');
    expect(result.current.query.text).toBe('salt');
  });

  it('discards a pending query when the input is cleared', () => {
    const { result } = renderHook(useSearchInput);
    act(() => result.current.changeInput('salt'));

    act(() => result.current.changeInput(''));
    act(() => jest.advanceTimersByTime(300));

    expect(result.current.query.status).toBe('empty');
  });
});
