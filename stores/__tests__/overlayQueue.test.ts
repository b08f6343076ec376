import { createOverlayQueue } from '../overlayQueue';

function openSheetThenDialog() {
  const queue = createOverlayQueue();
  queue.getState().openOverlay('sheet');
  queue.getState().openOverlay('dialog');
  return queue;
}

test('an overlay waits until the one on screen has left', () => {
  expect(openSheetThenDialog().getState()).toMatchObject({ presentedId: 'sheet', isLeaving: true });
});

test('the most recently opened overlay is presented', () => {
  const queue = openSheetThenDialog();
  jest.runAllTimers();
  expect(queue.getState().presentedId).toBe('dialog');
});

test('an overlay that is still open returns when the newer one closes', () => {
  const queue = openSheetThenDialog();
  jest.runAllTimers();
  queue.getState().closeOverlay('dialog');
  jest.runAllTimers();
  expect(queue.getState()).toMatchObject({ presentedId: 'sheet', isLeaving: false });
});

test('a deferred overlay does not replace the one on screen', () => {
  const queue = createOverlayQueue();
  queue.getState().openOverlay('sheet');
  queue.getState().openOverlay('reward', true);
  jest.runAllTimers();
  expect(queue.getState().presentedId).toBe('sheet');
});
