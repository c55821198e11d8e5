import { INITIAL_CURSOR_STATE, reduceCursor, type CursorAction } from './cursorReducer';

function applyActions(index: number | null, actions: CursorAction[]) {
  return actions.reduce(reduceCursor, { ...INITIAL_CURSOR_STATE, index });
}

const PRESS: CursorAction[] = [{ type: 'touchStart' }, { type: 'select', index: 100 }];

describe('reduceCursor', () => {
  it('keeps the cursor where a touch ended', () => {
    expect(applyActions(20, [...PRESS, { type: 'touchEnd' }]).index).toBe(100);
  });

  it('restores the cursor when a touch continues as a scroll', () => {
    const state = applyActions(20, [...PRESS, { type: 'scrollStart' }, { type: 'horizontalDrag' }]);

    expect(state).toMatchObject({ index: 20, touchPhase: 'idle' });
  });

  it('restores the cursor when the system cancels a touch', () => {
    expect(applyActions(20, [...PRESS, { type: 'touchEnd' }, { type: 'touchCancel' }]).index).toBe(
      20,
    );
  });

  it('keeps the cursor during a later scroll', () => {
    expect(applyActions(20, [...PRESS, { type: 'touchEnd' }, { type: 'scrollStart' }]).index).toBe(
      100,
    );
  });

  it.each([
    [null, 1, 0],
    [195, 1, 200],
    [5, -1, 0],
  ] as const)(
    'steps from index %p in direction %d to index %d',
    (index, direction, expectedIndex) => {
      expect(applyActions(index, [{ type: 'step', direction }]).index).toBe(expectedIndex);
    },
  );
});
