import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PlayerDock } from '@/features/player';
import { useSurroundings } from '@/theme';
import { NavigationBar } from './navigation-bars';

const styles = StyleSheet.create({ shown: { flex: 1 }, hidden: { display: 'none' } });

function BelowTabs(): ReactNode {
  const { isWide } = useSurroundings();
  return (
    <View>
      <PlayerDock />
      {!isWide && <NavigationBar shape="tabs" />}
    </View>
  );
}

export function TabsLayout(): ReactNode {
  return (
    <Tabs
      backBehavior="history"
      screenOptions={{ headerShown: false }}
      // A browser leaves the other tabs laid out behind this one, where the keyboard would still reach them.
      screenLayout={({ children, route, navigation }) => {
        const { routes, index } = navigation.getState();
        return (
          <View style={routes[index]?.key === route.key ? styles.shown : styles.hidden}>{children}</View>
        );
      }}
      tabBar={() => <BelowTabs />}
    />
  );
}
