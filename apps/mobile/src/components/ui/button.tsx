import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { MAIN_CONTROL_HEIGHT, radii, space, TARGET_SIZE, usePalette, type Tone } from '@/theme';
import { Icon, type IconName } from './icon';
import { Tappable } from '@/platform/elements';
import type { TappableProps } from '@/platform/elements-contract';
import { Text } from './text';

const KINDS = {
  /** One per screen. */
  main: { fill: 'accent', ink: 'onAccent' },
  plain: { fill: 'field', ink: 'ink' },
  good: { fill: 'good', ink: 'onAccent' },
  danger: { fill: 'field', ink: 'bad' },
  link: { fill: undefined, ink: 'accent' },
} satisfies Record<string, { fill: Tone | undefined; ink: Tone }>;

const styles = StyleSheet.create({
  button: {
    minHeight: TARGET_SIZE,
    minWidth: TARGET_SIZE,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radii.sm,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
  },
  tall: { minHeight: MAIN_CONTROL_HEIGHT },
  pill: { borderRadius: radii.pill },
  link: { paddingHorizontal: space.sm },
  grow: { flex: 1, paddingHorizontal: space.sm },
  label: { flexShrink: 1 },
  icon: {
    width: TARGET_SIZE,
    height: TARGET_SIZE,
    borderRadius: radii.sm,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

export interface ButtonProps extends Omit<TappableProps, 'children'> {
  label: string;
  kind?: keyof typeof KINDS;
  icon?: IconName;
  /** For a header. */
  pill?: boolean;
  /** The main height, which a `main` button has anyway. */
  tall?: boolean;
  grow?: boolean;
  /** Waiting for the server. */
  busy?: boolean;
}

export function Button({
  label,
  kind = 'plain',
  icon,
  pill,
  tall,
  grow,
  busy,
  disabled,
  style,
  ...props
}: ButtonProps): ReactNode {
  const palette = usePalette();
  const { fill, ink } = KINDS[kind];
  return (
    <Tappable
      aria-busy={busy}
      disabled={disabled || busy}
      {...props}
      style={[
        styles.button,
        (tall ?? (kind === 'main' && !pill)) && styles.tall,
        pill && styles.pill,
        kind === 'link' && styles.link,
        grow && styles.grow,
        fill && { backgroundColor: palette[fill] },
        style,
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={palette[ink]} />
      ) : (
        icon && <Icon name={icon} tone={ink} />
      )}
      <Text kind="strong" tone={ink} centred style={styles.label}>
        {label}
      </Text>
    </Tappable>
  );
}

interface IconButtonProps extends Omit<TappableProps, 'children'> {
  icon: IconName;
  label: string;
  tone?: Tone;
  fill?: Tone;
  size?: number;
}

export function IconButton({
  icon,
  label,
  tone = 'ink',
  fill,
  size = 24,
  style,
  ...props
}: IconButtonProps): ReactNode {
  const palette = usePalette();
  return (
    <Tappable
      aria-label={label}
      {...props}
      style={[styles.icon, fill && { backgroundColor: palette[fill] }, style]}
    >
      <Icon name={icon} tone={tone} size={size} />
    </Tappable>
  );
}
