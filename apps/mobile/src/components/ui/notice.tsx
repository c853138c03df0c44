import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radii, space, TARGET_SIZE, tint, usePalette, type Tone } from '@/theme';
import { Button } from './button';
import { Icon, type IconName } from './icon';
import { Column, Row } from './layout';
import { Text } from './text';

const styles = StyleSheet.create({
  notice: { minHeight: TARGET_SIZE, paddingHorizontal: space.md, borderRadius: radii.sm },
  text: { paddingVertical: space.sm },
  empty: { alignItems: 'center', paddingVertical: space.xxl, paddingHorizontal: space.lg },
  detail: { maxWidth: 400 },
});

export interface Action {
  label: string;
  onPress: () => void;
}

interface NoticeProps {
  text: string;
  tone?: Tone;
  icon?: IconName;
  action?: Action;
}

/** A line of news in the flow of a screen. With the tone `bad` it is announced as an alert. */
export function Notice({ text, tone = 'softInk', icon, action }: NoticeProps): ReactNode {
  const palette = usePalette();
  return (
    <Row
      role={tone === 'bad' ? 'alert' : 'status'}
      style={[styles.notice, { backgroundColor: tint(palette[tone], 0.06) }]}
    >
      <Icon
        name={icon ?? (tone === 'bad' ? 'alert-circle-outline' : 'information-outline')}
        size={18}
        tone={tone}
      />
      <Text kind="caption" tone="ink" grow style={styles.text}>
        {text}
      </Text>
      {action && <Button kind="link" {...action} />}
    </Row>
  );
}

/** Says what to do next; `children` are the buttons that do it. */
export function EmptyState({
  icon,
  title,
  detail,
  children,
}: {
  icon: IconName;
  title: string;
  detail?: string;
  children?: ReactNode;
}): ReactNode {
  return (
    <Column style={styles.empty}>
      <Icon name={icon} size={40} tone="faintInk" />
      <Text kind="lead" centred>
        {title}
      </Text>
      {detail ? (
        <Text tone="softInk" centred style={styles.detail}>
          {detail}
        </Text>
      ) : null}
      {children}
    </Column>
  );
}
