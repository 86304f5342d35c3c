import { expect, it, jest } from '@jest/globals';
import { printAsync } from 'expo-print';
import { printPage } from '../share';

jest.mock('expo-print', () => ({ printAsync: jest.fn() }));

const failWith = (code) =>
  printAsync.mockRejectedValue(Object.assign(new Error(code), { code }));

it('closing the print dialog is no error, but a failed job is', async () => {
  failWith('ERR_PRINT_INCOMPLETE');
  await expect(printPage('<p>Record</p>')).resolves.toBeUndefined();
  failWith('ERR_PRINTING_JOB_FAILED');
  await expect(printPage('<p>Record</p>')).rejects.toThrow('JOB_FAILED');
});
