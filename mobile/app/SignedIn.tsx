import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { useState } from 'react';
import { PageBanner } from '../src/components/ui';
import { useGroups } from '../src/groups';
import { NoticeListener } from '../src/notices';
import { UpgradePrompt } from '../src/plan';
import { GroupListener, SyncStrip } from '../src/sync';
import { colors } from '../src/theme';
import { createLinking } from './links';
import { RootStack } from './RootStack';

const theme = { ...DarkTheme, colors: { ...DarkTheme.colors, background: colors.night } };

function GroupListeners() {
  return useGroups().data?.map(({ id }) => <GroupListener key={id} groupId={id} />);
}

/** Mounted only after sign-in, so the link that opened the app is still there to be followed. */
export function SignedIn() {
  const [linking] = useState(createLinking);
  return (
    <NavigationContainer linking={linking} theme={theme} documentTitle={{ enabled: false }}>
      <PageBanner value={<SyncStrip />}>
        <RootStack />
      </PageBanner>
      <GroupListeners />
      <NoticeListener />
      <UpgradePrompt />
    </NavigationContainer>
  );
}
