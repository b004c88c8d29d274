import Clipboard from '@react-native-clipboard/clipboard';
import { Share } from 'react-native';
import { createSharing } from './createSharing';

jest.mock('@react-native-clipboard/clipboard', () => ({ setString: jest.fn() }));
jest.mock('react-native', () => ({ Share: { share: jest.fn() } }));

test('copies text to the clipboard', () => {
  createSharing().copyText('recovery key');

  expect(Clipboard.setString).toHaveBeenCalledWith('recovery key');
});

test('shares text as a message', async () => {
  await createSharing().shareText('recovery key');

  expect(Share.share).toHaveBeenCalledWith({ message: 'recovery key' });
});
