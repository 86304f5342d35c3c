import { describe, expect, it, jest } from '@jest/globals';
import { act, renderHook } from '@testing-library/react-native';
import { numberField, textField } from '@yvo/rules';
import { ApiFailure } from '@/api/failure';
import { useForm } from '../useForm';
import { useRemote } from '../useRemote';

describe('useForm', () => {
  const fields = {
    title: textField({ max: 20 }),
    hours: numberField({ min: 0, max: 24 }),
  };
  function start(hours: string) {
    const save = jest.fn(async (_value: object) => undefined);
    const { result } = renderHook(() =>
      useForm(fields, { title: '', hours }, save),
    );
    act(() => result.current.text('title').onChangeText(' Tree day '));
    return { save, result, submit: () => act(() => result.current.submit()) };
  }

  it('saves cleaned values once, however fast the second tap is', async () => {
    const { save, result } = start('2,5');
    expect(result.current.dirty).toBe(true);
    await act(() =>
      Promise.all([result.current.submit(), result.current.submit()]),
    );
    expect(save.mock.calls).toEqual([[{ title: 'Tree day', hours: 2.5 }]]);
    expect(result.current.dirty).toBe(false);
  });

  it('shows a mistake beside its field until that field is edited', async () => {
    const { save, result, submit } = start('many');
    await submit();
    expect(save).not.toHaveBeenCalled();
    expect(result.current.errors).toEqual({
      hours: 'Use a number from 0 to 24.',
    });
    act(() => result.current.set('hours', '2'));
    expect(result.current.errors).toEqual({});
  });

  it("puts the server's refusal on its field, and any other failure on the form", async () => {
    const { save, result, submit } = start('2');
    const body = {
      code: 'invalid',
      message: 'No.',
      fields: { title: 'Taken.' },
    };
    save.mockRejectedValueOnce(new ApiFailure({ status: 400, body }));
    await submit();
    expect(result.current).toMatchObject({
      errors: { title: 'Taken.' },
      failure: null,
    });

    save.mockRejectedValueOnce(new ApiFailure());
    await submit();
    expect(result.current).toMatchObject({
      values: { title: ' Tree day ' },
      failure: expect.stringContaining("Can't reach the server"),
      dirty: true,
    });
  });
});

describe('useRemote', () => {
  it('ignores a slow reply to an earlier key', async () => {
    const replies = new Map<string, (data: string) => void>();
    const { result, rerender } = renderHook(
      (key: string) =>
        useRemote(
          key,
          () => new Promise<string>((resolve) => replies.set(key, resolve)),
        ),
      { initialProps: 'chi' },
    );
    rerender('leeds');
    expect(result.current.loading).toBe(true);
    await act(async () => replies.get('leeds')?.('Leeds'));
    await act(async () => replies.get('chi')?.('Chicago'));
    expect(result.current).toMatchObject({ data: 'Leeds', loading: false });
  });

  it('keeps its data through a failed reload', async () => {
    const load = jest.fn(async () => 'queue');
    const { result } = renderHook(() => useRemote('queue', load));
    await act(async () => undefined);
    load.mockRejectedValueOnce(new Error('No signal.'));
    await act(() => result.current.reload());
    expect(result.current).toMatchObject({
      data: 'queue',
      error: 'No signal.',
    });
    await act(() => result.current.reload());
    expect(result.current.error).toBeUndefined();
  });
});
