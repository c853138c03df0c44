import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { commonText } from '@/i18n';
import { MAX_WIDTHS, radii, space, SIDE_NAVIGATION_WIDTH, themedStyles, useSurroundings } from '@/theme';
import { Button } from './button';
import { Row } from './layout';
import type { Action } from './notice';
import { Text } from './text';

const SHOWN_MS = 3000;
const SHOWN_WITH_ACTION_MS = 8000;
/** Clear of the tab bar, a docked workout and a screen's footer. */
const BOTTOM_GAP = 148;

const useToast = create<{ toast?: { text: string; action?: Action } }>(() => ({}));
export const hideToast = (): void => useToast.setState({ toast: undefined });

export const showToast = (text: string, action?: Action): void =>
  useToast.setState({ toast: { text, action } });

export const showUndo = (text: string, undo: () => void): void =>
  showToast(text, { label: commonText('undo'), onPress: undo });

const useStyles = themedStyles((palette) => ({
  frame: {
    position: 'absolute',
    right: 0,
    paddingHorizontal: space.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    maxWidth: MAX_WIDTHS.form,
    minHeight: 48,
    paddingHorizontal: space.lg,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: palette.faintInk,
    backgroundColor: palette.floating,
    pointerEvents: 'box-none',
  },
  text: { flexShrink: 1, paddingVertical: space.sm, pointerEvents: 'none' },
}));

export function ToastHost(): ReactNode {
  const { toast } = useToast();
  const styles = useStyles();
  const { isWide } = useSurroundings();
  const { bottom } = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(hideToast, toast.action ? SHOWN_WITH_ACTION_MS : SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  const act = (): void => {
    hideToast();
    toast?.action?.onPress();
  };

  return (
    <View
      aria-live="polite"
      style={[styles.frame, { left: isWide ? SIDE_NAVIGATION_WIDTH : 0, bottom: bottom + BOTTOM_GAP }]}
    >
      {toast && (
        <Row role="status" style={styles.toast}>
          <Text style={styles.text}>{toast.text}</Text>
          {toast.action && <Button kind="link" label={toast.action.label} onPress={act} />}
        </Row>
      )}
    </View>
  );
}
