import { setStringAsync } from 'expo-clipboard';

import { clipboardService } from './clipboard';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

test('copies the text unchanged', async () => {
  jest.mocked(setStringAsync).mockResolvedValue(true);

  await clipboardService.copyText('D’Aubigné <b>');

  expect(setStringAsync).toHaveBeenCalledWith('D’Aubigné <b>');
});

test('rejects when nothing was copied, so that the previous value is not pasted by mistake', async () => {
  jest.mocked(setStringAsync).mockResolvedValue(false);

  await expect(clipboardService.copyText('Delorme')).rejects.toThrow('nothing was copied');
});
