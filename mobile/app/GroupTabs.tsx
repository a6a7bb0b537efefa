import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { createElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon, Text, Touchable } from '../src/components/ui';
import { FinancesTab } from '../src/finances';
import { MatchdaysTab } from '../src/overview';
import { RankingsTab } from '../src/rankings';
import { HistoryTab } from '../src/results';
import { Surface } from '../src/theme';
import { TournamentsTab } from '../src/tournaments';
import type { TabParams } from './routes';

const Tabs = createBottomTabNavigator<TabParams>();

const tabs = [
  {
    name: 'Matchdays',
    icon: 'football-outline',
    activeIcon: 'football',
    getTab: () => MatchdaysTab,
  },
  {
    name: 'Tournaments',
    icon: 'trophy-outline',
    activeIcon: 'trophy',
    getTab: () => TournamentsTab,
  },
  { name: 'Rankings', icon: 'podium-outline', activeIcon: 'podium', getTab: () => RankingsTab },
  { name: 'Finances', icon: 'wallet-outline', activeIcon: 'wallet', getTab: () => FinancesTab },
  { name: 'History', icon: 'time-outline', activeIcon: 'time', getTab: () => HistoryTab },
] as const;

// Our own bar, since equal widths would cut "Tournaments" short on a narrow phone.
function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  return (
    <Surface
      tone="dark"
      role="tablist"
      className="flex-row border-t border-line bg-page px-1"
      style={{ paddingBottom: insets.bottom }}
    >
      {tabs.map(({ name, icon, activeIcon }, index) => {
        const active = index === state.index;
        const color = active ? 'accent' : 'muted';
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={active}
            onPress={() => navigation.navigate(name)}
            className="grow items-center gap-1 pb-2 pt-2.5"
          >
            <Icon name={active ? activeIcon : icon} size={24} color={color} />
            <Text variant="tiny" color={color} maxFontSizeMultiplier={1.15}>
              {t(`common.tabs.${name}`)}
            </Text>
          </Touchable>
        );
      })}
    </Surface>
  );
}

export function GroupTabs({ groupId }: { groupId: string }) {
  return (
    <Tabs.Navigator
      backBehavior="none"
      screenOptions={{ headerShown: false }}
      tabBar={(bar) => <TabBar {...bar} />}
    >
      {tabs.map(({ name, getTab }) => (
        <Tabs.Screen key={name} name={name}>
          {() => createElement(getTab(), { groupId })}
        </Tabs.Screen>
      ))}
    </Tabs.Navigator>
  );
}
