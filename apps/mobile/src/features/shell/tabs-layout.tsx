import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Box } from '@/components/ui';
import { PlayerDock } from '@/features/player';
import { OUT_OF_VIEW } from '@/platform/out-of-view';
import { useSurroundings } from '@/theme';
import { NavigationBar } from './navigation-bars';

const styles = StyleSheet.create({ tab: { flex: 1 } });

function BelowTabs({ jumpTo }: { jumpTo: (route: string) => void }): ReactNode {
  const { isWide } = useSurroundings();
  return (
    <Box>
      <PlayerDock />
      {!isWide && <NavigationBar shape="tabs" jumpTo={jumpTo} />}
    </Box>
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
          <Box style={[styles.tab, routes[index]?.key !== route.key && OUT_OF_VIEW.hidden]}>{children}</Box>
        );
      }}
      tabBar={({ navigation }) => <BelowTabs jumpTo={navigation.navigate} />}
    />
  );
}
