import { afterEach, beforeEach, expect, it, jest } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { BackHandler } from 'react-native';
import { renderUi } from '@/testing/renderUi';
import { Button } from '../Button';
import { ConfirmDialog } from '../ConfirmDialog';
import { Sheet } from '../Sheet';
import { TextField } from '../TextField';

type BackListener = Parameters<typeof BackHandler.addEventListener>[1];
const backListeners = new Set<BackListener>();

beforeEach(() => {
  jest.useFakeTimers();
  jest
    .spyOn(BackHandler, 'addEventListener')
    .mockImplementation((_name, listener) => {
      backListeners.add(listener);
      return { remove: () => void backListeners.delete(listener) };
    });
});
afterEach(() => void jest.useRealTimers());

const pressBack = () =>
  act(() =>
    [...backListeners].forEach((listener) => Reflect.apply(listener, null, [])),
  );
const press = (name: string) =>
  act(async () => fireEvent.press(screen.getByRole('button', { name })));

function Report({ send }: { send: () => Promise<void> }) {
  const [open, setOpen] = useState(false);
  const [asking, setAsking] = useState(false);
  const [text, setText] = useState('');
  return (
    <>
      <Button label="Open" onPress={() => setOpen(true)} />
      <Sheet open={open} title="Report" onClose={() => setOpen(false)}>
        <TextField label="Reason" value={text} onChangeText={setText} />
        <Button label="Send" onPress={() => setAsking(true)} />
      </Sheet>
      <ConfirmDialog
        open={asking}
        title="Send it?"
        message="A moderator will read it."
        confirmLabel="Yes"
        onConfirm={send}
        onClose={() => setAsking(false)}
      />
    </>
  );
}

it('a sheet hides the screen from a screen reader and follows its state', async () => {
  renderUi(<Report send={async () => undefined} />);
  expect(screen.queryByText('Report')).toBeNull();
  await press('Open');
  expect(screen.queryByRole('button', { name: 'Open' })).toBeNull();
  fireEvent.changeText(screen.getByLabelText('Reason'), 'Wrong address');
  expect(screen.getByDisplayValue('Wrong address')).toBeOnTheScreen();

  await press('Dismiss');
  expect(screen.getByRole('button', { name: 'Open' })).toBeOnTheScreen();
  act(() => jest.advanceTimersByTime(1000));
  expect(
    screen.queryByText('Report', { includeHiddenElements: true }),
  ).toBeNull();
});

it('the back button closes one sheet at a time, then is given back', async () => {
  renderUi(<Report send={async () => undefined} />);
  await press('Open');
  await press('Send');
  pressBack();
  expect(screen.queryByText('Send it?')).toBeNull();
  expect(screen.getByText('Report')).toBeOnTheScreen();
  pressBack();
  expect(screen.queryByText('Report')).toBeNull();
  expect(backListeners.size).toBe(0);
});

it('a confirmation acts once, holds while busy, and stays to show a failure', async () => {
  let fail = (_failure: Error) => {};
  const send = jest.fn(
    () => new Promise<void>((_resolve, reject) => (fail = reject)),
  );
  renderUi(<Report send={send} />);
  await press('Open');
  await press('Send');
  await press('Yes');
  await press('Yes');
  pressBack();
  expect(send).toHaveBeenCalledTimes(1);

  await act(async () => fail(new Error("Can't reach the server.")));
  expect(screen.getByText("Can't reach the server.")).toBeOnTheScreen();
  expect(screen.getByText('Send it?')).toBeOnTheScreen();

  send.mockResolvedValue();
  await press('Yes');
  expect(screen.queryByText('Send it?')).toBeNull();
});
