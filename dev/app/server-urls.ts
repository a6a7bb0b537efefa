import Constants from 'expo-constants';

/** Under `npm run dev` the API is on Metro's host. An exported build is served by the API itself. */
export function getServerUrls() {
  const apiPort = process.env.EXPO_PUBLIC_DEV_API_PORT;
  if (!apiPort) return { apiUrl: location.origin, publicUrl: location.origin };

  const metroUrl = new URL(`http://${Constants.expoConfig?.hostUri ?? location.host}`);
  return { apiUrl: `http://${metroUrl.hostname}:${apiPort}`, publicUrl: metroUrl.origin };
}
