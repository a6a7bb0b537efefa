import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { View } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { createQueryClient, useSession } from '../src/api';
import { SignInScreen } from '../src/auth';
import { KeyboardProvider, Overlays } from '../src/components/ui';
import { SyncProvider } from '../src/sync';
import { Surface } from '../src/theme';
import { SignedIn } from './SignedIn';

const signedOutClient = createQueryClient();

export function Root() {
  const userId = useSession(({ session }) => session?.user.displayName && session.user.id);
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <KeyboardProvider>
        <StatusBar style="light" />
        <Surface tone="dark" className="flex-1 bg-page">
          <View className="w-full max-w-column flex-1 self-center">
            {userId ? (
              <SyncProvider key={userId} userId={userId}>
                <SignedIn />
              </SyncProvider>
            ) : (
              <QueryClientProvider client={signedOutClient}>
                <SignInScreen />
              </QueryClientProvider>
            )}
          </View>
          <Overlays />
        </Surface>
      </KeyboardProvider>
    </SafeAreaProvider>
  );
}
