import { act, renderHook } from '@testing-library/react-native';
import { useMapSnapshot } from './useMapSnapshot';

describe('useMapSnapshot', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  it('stops waiting for a map that has not loaded after 10 seconds', () => {
    const { result } = renderHook(useMapSnapshot);

    act(() => jest.advanceTimersByTime(10_000));

    expect(result.current[0]).toEqual({ isPending: false, uri: null });
  });

  it('keeps a snapshot beyond the timeout', async () => {
    const { result } = renderHook(useMapSnapshot);
    const [, handleMapLoaded] = result.current;
    await act(async () => handleMapLoaded({ takeSnapshot: async () => 'map.jpg' }));

    act(() => jest.advanceTimersByTime(10_000));

    expect(result.current[0]).toEqual({ isPending: false, uri: 'map.jpg' });
  });
});
