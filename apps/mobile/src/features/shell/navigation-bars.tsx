import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Box, Icon, openTab, Tappable, Text } from '@/components/ui';
import { shellText } from '@/i18n/en/shell';
import { radii, SIDE_NAVIGATION_WIDTH, space, TARGET_SIZE, themedStyles } from '@/theme';
import { useDestinations } from './destinations';

const useStyles = themedStyles((palette) => ({
  bar: {
    flexDirection: 'row',
    backgroundColor: palette.card,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: palette.line,
  },
  tab: { flex: 1, minHeight: 56, alignItems: 'center', justifyContent: 'center', gap: 2 },
  tabLabel: { fontSize: 11, lineHeight: 14 },
  rail: {
    width: SIDE_NAVIGATION_WIDTH,
    padding: space.md,
    backgroundColor: palette.canvas,
    borderRightWidth: StyleSheet.hairlineWidth,
    borderColor: palette.line,
  },
  railItem: {
    minHeight: TARGET_SIZE,
    marginBottom: space.xs,
    paddingHorizontal: space.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    borderRadius: radii.sm,
  },
  railCurrent: { backgroundColor: palette.card },
}));

interface NavigationBarProps {
  shape: 'tabs' | 'rail';
  /** The tab navigator's own way to a route, which spares the router reading an address. */
  jumpTo?: (route: string) => void;
}

/** Bottom tabs, or on a wide window a rail down the side. */
export function NavigationBar({ shape, jumpTo }: NavigationBarProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isRail = shape === 'rail';
  return (
    <Box role="navigation">
      <Box
        role="tablist"
        aria-label={shellText('navigation')}
        style={
          isRail
            ? [styles.rail, { height: '100%', paddingTop: insets.top + space.lg }]
            : [styles.bar, { paddingBottom: insets.bottom }]
        }
      >
        {useDestinations().map(({ href, label, icon, isCurrent }) => {
          const tone = isCurrent ? 'accent' : 'faintInk';
          return (
            <Tappable
              key={href}
              role="tab"
              aria-selected={isCurrent}
              onPress={() => (jumpTo ? jumpTo(href.slice(1) || 'index') : openTab(href))}
              style={isRail ? [styles.railItem, isCurrent && styles.railCurrent] : styles.tab}
            >
              <Icon name={icon} size={24} tone={tone} />
              <Text kind="strong" tone={tone} maxFontSizeMultiplier={1.3} style={!isRail && styles.tabLabel}>
                {label}
              </Text>
            </Tappable>
          );
        })}
      </Box>
    </Box>
  );
}
