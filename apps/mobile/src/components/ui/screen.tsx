import type { ReactNode, Ref } from 'react';
import { KeyboardAvoidingView, type ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { commonText } from '@/i18n';
import { Box } from '@/platform/elements';
import { MAX_WIDTHS, space, themedStyles } from '@/theme';
import { IconButton } from './button';
import type { IconName } from './icon';
import { Column, Row } from './layout';
import { goBack } from './navigation';
import { Scroller } from './scroller';
import { Text } from './text';

const useStyles = themedStyles((palette) => ({
  screen: { flex: 1, backgroundColor: palette.canvas },
  measure: { width: '100%', alignSelf: 'center', paddingHorizontal: space.lg },
  header: { minHeight: 60, paddingVertical: space.sm },
  tabHeader: { minHeight: 68, paddingTop: space.lg },
  back: { marginLeft: -10 },
  scrolled: { flexGrow: 1, gap: space.lg, paddingTop: space.xs },
  fixed: { flex: 1, gap: space.md },
  footer: { paddingTop: space.sm },
}));

export interface ScreenProps {
  title: string;
  subtitle?: string;
  /** A tab has a large title and no Back; `first` is the same with no tab bar under it. */
  place?: 'tab' | 'first' | 'pushed';
  /** Beside another screen, which is the window's main one. */
  isSidePane?: boolean;
  back?: { icon?: IconName; label?: string; onPress?: () => void };
  /** Controls at the end of the header. */
  actions?: ReactNode;
  width?: keyof typeof MAX_WIDTHS;
  /** Turn off when the content is a list or panes that scroll themselves. */
  scroll?: boolean;
  scrollRef?: Ref<ScrollView>;
  /** Stays in view under the content and above the keyboard. */
  footer?: ReactNode;
  children?: ReactNode;
}

export function Screen({
  title,
  subtitle,
  place = 'pushed',
  isSidePane,
  back,
  actions,
  width = 'list',
  scroll = true,
  scrollRef,
  footer,
  children,
}: ScreenProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const measure = [styles.measure, { maxWidth: MAX_WIDTHS[width] + 2 * space.lg }];
  const bottomInset = place === 'tab' ? 0 : insets.bottom;
  const isPushed = place === 'pushed';

  return (
    // In a browser a View with a new role is a new element, and what was typed inside it would be lost.
    <Column grow role={isSidePane ? 'complementary' : 'main'}>
      <KeyboardAvoidingView behavior="padding" style={[styles.screen, { paddingTop: insets.top }]}>
        <Row gap="xs" style={[measure, styles.header, !isPushed && styles.tabHeader]}>
          {isPushed && (
            <IconButton
              icon="arrow-left"
              label={commonText('back')}
              onPress={goBack}
              {...back}
              style={styles.back}
            />
          )}
          <Column gap="none" grow>
            <Text kind={isPushed ? 'heading' : 'title'} role="heading" aria-level={1}>
              {title}
            </Text>
            {subtitle ? <Text kind="caption">{subtitle}</Text> : null}
          </Column>
          {actions}
        </Row>
        {scroll ? (
          <Scroller
            ref={scrollRef}
            contentContainerStyle={[
              measure,
              styles.scrolled,
              { paddingBottom: space.xl + (footer ? 0 : bottomInset) },
            ]}
          >
            {children}
          </Scroller>
        ) : (
          <Box style={[measure, styles.fixed, { paddingBottom: footer ? 0 : bottomInset }]}>{children}</Box>
        )}
        {footer ? (
          <Column gap="sm" style={[measure, styles.footer, { paddingBottom: space.md + bottomInset }]}>
            {footer}
          </Column>
        ) : null}
      </KeyboardAvoidingView>
    </Column>
  );
}
