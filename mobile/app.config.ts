import type { ConfigContext } from 'expo/config';

/** Returns app.json unchanged. Fails a build whose API URL the phones would refuse to request. */
export default function createConfig({ config }: ConfigContext): ConfigContext['config'] {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (apiUrl && !/^https:\/\/[^\s/]\S*$/.test(apiUrl)) {
    throw new Error(`EXPO_PUBLIC_API_URL must be an https:// URL, received "${apiUrl}"`);
  }
  return config;
}
