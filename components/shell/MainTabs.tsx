import { type BottomTabBarProps, Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { SessionBar } from '@/components/live/SessionBar';
import { SyncBanner } from '@/components/sync/SyncBanner';
import { Icon } from '@/components/ui/Icon';
import { ClipboardList, FlaskConical, History, House, User } from '@/components/ui/icons';
import { Frame } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';

import { AppHeader } from './AppHeader';

const ICONS = { profile: User, tests: FlaskConical, index: House, coach: ClipboardList, history: History };

function TabBar({ state, navigation }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View>
      <SessionBar />
      <View role="tablist" className="flex-row justify-center border-t border-border">
        {state.routes.map((route, index) => {
          const name = route.name as keyof typeof ICONS;
          const selected = index === state.index;
          return (
            <Pressable
              key={name}
              role="tab"
              aria-selected={selected}
              onPress={() => navigation.navigate(name)}
              className="min-h-14 max-w-32 flex-1 items-center justify-center gap-0.5 active:bg-muted"
            >
              <Icon of={ICONS[name]} tone={selected ? 'accent' : 'quiet'} size={24} />
              <Text
                kind="caption"
                maxFontSizeMultiplier={1.2}
                className={selected ? 'font-strong text-accent' : undefined}
              >
                {t(`common.tabs.${name}`)}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}

export function MainTabs(): ReactNode {
  return (
    <Frame>
      <SyncBanner />
      <AppHeader />
      <Tabs
        initialRouteName="index"
        backBehavior="initialRoute"
        screenOptions={{ headerShown: false }}
        tabBar={(props) => <TabBar {...props} />}
      >
        {Object.keys(ICONS).map((name) => (
          <Tabs.Screen key={name} name={name} />
        ))}
      </Tabs>
    </Frame>
  );
}
