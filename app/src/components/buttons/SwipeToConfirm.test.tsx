import { fireEvent, render, screen } from '@testing-library/react-native';
import { SwipeToConfirm } from './SwipeToConfirm';

jest.useFakeTimers();

function show(props = {}) {
  const onConfirm = jest.fn();
  render(<SwipeToConfirm label="Swipe" buttonLabel="Approve" onConfirm={onConfirm} {...props} />);
  fireEvent(screen.root, 'layout', { nativeEvent: { layout: { width: 320 } } });
  return onConfirm;
}

function drag(distance) {
  const knob = screen.getByTestId('swipe-knob', { includeHiddenElements: true });
  fireEvent(knob, 'responderGrant', { nativeEvent: { pageX: 40 } });
  fireEvent(knob, 'responderRelease', { nativeEvent: { pageX: 40 + distance } });
}

test('a tap or half a swipe confirms nothing, and a full swipe does', () => {
  const onConfirm = show();
  drag(0);
  drag(130);
  expect(onConfirm).not.toHaveBeenCalled();
  drag(250);
  expect(onConfirm).toHaveBeenCalledTimes(1);
});

test('a screen reader gets a plain button', () => {
  const onConfirm = show();
  fireEvent.press(screen.getByRole('button', { name: 'Approve' }));
  expect(onConfirm).toHaveBeenCalledTimes(1);
});

test('nothing confirms while it is busy', () => {
  const onConfirm = show({ busy: true });
  drag(250);
  fireEvent.press(screen.getByRole('button', { name: 'Approve' }));
  expect(onConfirm).not.toHaveBeenCalled();
});
