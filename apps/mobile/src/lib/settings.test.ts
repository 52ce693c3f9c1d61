import { parseSettings } from './settings';

it('removes a trailing slash from the API URL, to which photo paths are appended', () => {
  expect(parseSettings({ EXPO_PUBLIC_API_URL: 'http://192.168.1.5:3000/' }).apiUrl).toBe(
    'http://192.168.1.5:3000',
  );
});

it.each([undefined, '', 'api.example.com', 'localhost:3000'])(
  'names the setting when the API URL is %p',
  (apiUrl) => {
    expect(() => parseSettings({ EXPO_PUBLIC_API_URL: apiUrl })).toThrow('EXPO_PUBLIC_API_URL');
  },
);

it('treats an empty Sentry DSN as unset', () => {
  const settings = parseSettings({
    EXPO_PUBLIC_API_URL: 'https://api.example.com',
    EXPO_PUBLIC_SENTRY_DSN: '',
  });

  expect(settings.sentryDsn).toBeUndefined();
});
