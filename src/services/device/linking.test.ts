import { Linking } from 'react-native';

import { linkingService } from './linking';

test('dials without asking canOpenURL', async () => {
  await linkingService.openUrl('tel:15');

  expect(Linking.openURL).toHaveBeenCalledWith('tel:15');
  expect(Linking.canOpenURL).not.toHaveBeenCalled();
});

test('rejects when no app can open the URL', async () => {
  jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('No Activity found'));

  await expect(linkingService.openUrl('tel:15')).rejects.toThrow('No Activity found');
});

test('opens the settings of the app', async () => {
  await linkingService.openSettings();

  expect(Linking.openSettings).toHaveBeenCalled();
});
