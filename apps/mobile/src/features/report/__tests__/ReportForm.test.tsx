import { expect, jest, test } from '@jest/globals';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { answerRequests, PATIENT } from '@/features/shop/__tests__/sampleShop';
import { renderUi } from '@/testing/renderUi';
import { ReportForm } from '../ReportForm';

jest.useFakeTimers();

const words = () => screen.getByLabelText('What is wrong?');
const send = () =>
  fireEvent.press(screen.getByRole('button', { name: 'Send report' }));
const settle = () => act(() => jest.advanceTimersByTimeAsync(1000));

test('typed words outlast a dismissal and a failure, but never move to another person', async () => {
  let connected = false;
  const requests = answerRequests(() => (connected ? { data: {} } : undefined));
  const onClose = jest.fn();
  const form = (userId, open = true) => (
    <ReportForm open={open} userId={userId} onClose={onClose} />
  );
  renderUi(form('first'));
  fireEvent.changeText(words(), 'About the first.');
  screen.rerender(form('second'));
  await settle();
  expect(words().props.value).toBe('');

  fireEvent.changeText(words(), 'They keep messaging me.');
  screen.rerender(form('second', false));
  await settle();
  screen.rerender(form('second'));
  send();
  await screen.findByText(/Can't reach the server/, {}, PATIENT);
  expect(onClose).not.toHaveBeenCalled();

  connected = true;
  send();
  await waitFor(() => expect(onClose).toHaveBeenCalled(), PATIENT);
  expect(requests.at(-1)).toEqual({
    path: '/reports',
    body: { userId: 'second', text: 'They keep messaging me.' },
  });
});
