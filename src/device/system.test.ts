import { Platform, Share } from 'react-native';
import { system } from './system';

test('a link is shared in the form that this system’s sheet takes', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });
  const url = 'https://example.com/m/abc';
  await system.share(url);
  expect(share).toHaveBeenCalledWith(Platform.OS === 'ios' ? { url } : { message: url });
});
