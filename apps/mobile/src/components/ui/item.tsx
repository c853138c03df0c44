import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space, type Tone } from '@/theme';
import { Icon, type IconName } from './icon';
import { Column } from './layout';
import { Box, Tappable } from '@/platform/elements';
import { Text } from './text';

const styles = StyleSheet.create({
  item: {
    minHeight: 52,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
  },
  bare: { paddingHorizontal: 0 },
});

export interface ItemProps {
  title: string;
  detail?: string;
  icon?: IconName;
  iconTone?: Tone;
  tone?: Tone;
  leading?: ReactNode;
  /** Replaces the chevron. It must not be a control if the row has `onPress`. */
  trailing?: ReactNode;
  /** No side padding, for a sheet or a padded card. */
  bare?: boolean;
  onPress?: () => void;
}

/** A row of a grouped list. */
export function Item({
  title,
  detail,
  icon,
  iconTone,
  tone,
  leading,
  trailing,
  bare,
  onPress,
}: ItemProps): ReactNode {
  const Frame = onPress ? Tappable : Box;
  return (
    <Frame onPress={onPress} style={[styles.item, bare && styles.bare]}>
      {icon ? <Icon name={icon} size={22} tone={iconTone ?? tone ?? 'softInk'} /> : leading}
      <Column gap="none" grow>
        <Text kind="strong" tone={tone}>
          {title}
        </Text>
        {detail ? <Text kind="caption">{detail}</Text> : null}
      </Column>
      {trailing === undefined ? onPress && <Icon name="chevron-right" tone="faintInk" /> : trailing}
    </Frame>
  );
}
