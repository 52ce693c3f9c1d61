import { openURL } from 'expo-linking';
import { Platform } from 'react-native';
import { linking } from './external-apps';

jest.mock('expo-linking', () => ({ openURL: jest.fn() }));

it('removes separators from a number, which would make the tel: URL invalid', async () => {
  await linking.openDialer('+91 (80) 1234-5678');

  expect(openURL).toHaveBeenLastCalledWith('tel:+918012345678');
});

it("hands a destination to the platform's maps app", async () => {
  await linking.openNavigation({ lat: 12.9352, lng: 77.6245 });

  expect(openURL).toHaveBeenLastCalledWith(
    Platform.select({
      android: 'geo:12.9352,77.6245?q=12.9352,77.6245',
      ios: 'https://maps.apple.com/?daddr=12.9352,77.6245&dirflg=d',
    }),
  );
});
