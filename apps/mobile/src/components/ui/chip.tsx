import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { radii, space, TARGET_SIZE, tint, usePalette, useSurroundings, type Tone } from '@/theme';
import { Icon, type IconName } from './icon';
import { Row } from './layout';
import { Box, Tappable } from '@/platform/elements';
import { Text } from './text';

const styles = StyleSheet.create({
  target: {
    minHeight: TARGET_SIZE,
    minWidth: TARGET_SIZE,
    maxWidth: '100%',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  chip: {
    minHeight: 36,
    paddingHorizontal: space.md,
    borderRadius: radii.pill,
    borderWidth: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  tag: {
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderRadius: radii.pill,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    flexShrink: 1,
  },
  label: { flexShrink: 1 },
  wrapped: { columnGap: space.sm, rowGap: 0 },
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.lg },
  stripContent: { gap: space.sm, paddingHorizontal: space.lg },
});

interface ChipProps {
  label: string;
  icon?: IconName;
  tone?: Tone;
  /** Leave unset for a chip that is an action. */
  selected?: boolean;
  /** `radio` for one of several, `checkbox` for any of several. */
  role?: 'button' | 'radio' | 'checkbox';
  onPress: () => void;
}

export function Chip({
  label,
  icon,
  tone = 'accent',
  selected,
  role: statedRole,
  onPress,
}: ChipProps): ReactNode {
  const palette = usePalette();
  const role = statedRole ?? (selected === undefined ? 'button' : 'radio');
  const colors = selected
    ? { backgroundColor: tint(palette[tone], 0.06), borderColor: palette[tone] }
    : { backgroundColor: palette.field, borderColor: palette.field };
  return (
    <Tappable
      role={role}
      aria-checked={role === 'button' ? undefined : selected}
      onPress={onPress}
      style={styles.target}
    >
      <Box style={[styles.chip, colors]}>
        {icon && <Icon name={icon} size={16} tone={tone} />}
        <Text kind="captionStrong" tone={selected ? tone : 'ink'} style={styles.label}>
          {label}
        </Text>
      </Box>
    </Tappable>
  );
}

/** Chips that wrap, or with `scroll` run in one line to the screen's edges on a phone. */
export function ChipGroup({
  label,
  scroll,
  children,
}: {
  label: string;
  scroll?: boolean;
  children: ReactNode;
}): ReactNode {
  const { isWide } = useSurroundings();
  if (!scroll || isWide) {
    return (
      <Row role="group" aria-label={label} wrap gap="none" style={styles.wrapped}>
        {children}
      </Row>
    );
  }
  return (
    <ScrollView
      role="group"
      aria-label={label}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.stripContent}
    >
      {children}
    </ScrollView>
  );
}

/** A status in a word, which cannot be tapped. */
export function Tag({
  label,
  tone = 'softInk',
  icon,
}: {
  label: string;
  tone?: Tone;
  icon?: IconName;
}): ReactNode {
  const palette = usePalette();
  return (
    <Box style={[styles.tag, { backgroundColor: tint(palette[tone], 0.06) }]}>
      {icon && <Icon name={icon} size={14} tone={tone} />}
      <Text kind="captionStrong" tone={tone} style={styles.label}>
        {label}
      </Text>
    </Box>
  );
}
