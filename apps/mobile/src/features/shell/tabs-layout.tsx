import { Navigator, TabRouter } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Box } from '@/components/ui';
import { PlayerDock } from '@/features/player';
import { OUT_OF_VIEW } from '@/platform/out-of-view';
import { useSurroundings } from '@/theme';
import { NavigationBar } from './navigation-bars';

const styles = StyleSheet.create({
  frame: { flex: 1 },
  tabs: { flex: 1, position: 'relative', overflow: 'hidden' },
  tab: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 },
  current: { zIndex: 1 },
});

/** A tab is drawn at its first visit, and then kept as it was left. */
function VisitedTabs(): ReactNode {
  const { state, descriptors, navigation } = Navigator.useContext();
  const { isWide } = useSurroundings();
  const currentKey = state.routes[state.index]?.key ?? '';
  const [visitedKeys, setVisitedKeys] = useState([currentKey]);
  if (!visitedKeys.includes(currentKey)) setVisitedKeys([...visitedKeys, currentKey]);

  return (
    <Box style={styles.frame}>
      <Box style={styles.tabs}>
        {visitedKeys.map((key) => (
          <Box
            key={key}
            aria-hidden={key !== currentKey}
            style={[styles.tab, key === currentKey ? styles.current : OUT_OF_VIEW.hidden]}
          >
            {descriptors[key]?.render()}
          </Box>
        ))}
      </Box>
      <PlayerDock />
      {!isWide && <NavigationBar shape="tabs" jumpTo={navigation.navigate} />}
    </Box>
  );
}

/** `NavigationContent` throws unless it is drawn along with its navigator, so this must use no other state. */
function TabsContent(): ReactNode {
  // Memoised, it would go on telling screens that the first tab has the focus.
  'use no memo';
  const { NavigationContent } = Navigator.useContext();
  return (
    <NavigationContent>
      <VisitedTabs />
    </NavigationContent>
  );
}

/** The router's own tab view would load its animations and headers at launch, and draw twice at every change. */
export function TabsLayout(): ReactNode {
  return (
    <Navigator router={TabRouter} routerOptions={{ backBehavior: 'history' }}>
      <TabsContent />
    </Navigator>
  );
}
