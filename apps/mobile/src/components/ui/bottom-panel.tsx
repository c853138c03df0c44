import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SheetTextInput } from '@/platform/sheet-input';
import { radii, space, themedStyles } from '@/theme';
import {
  InputComponentContext,
  SheetHeader,
  sheetStyles,
  type InputComponent,
  type SheetContent,
} from './sheet-frame';

const useStyles = themedStyles((palette) => ({
  root: { flex: 1, pointerEvents: 'box-none' },
  fill: { flex: 1 },
  background: {
    flex: 1,
    backgroundColor: palette.sheet,
    borderTopLeftRadius: radii.lg,
    borderTopRightRadius: radii.lg,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginVertical: space.sm,
    borderRadius: radii.pill,
    backgroundColor: palette.line,
  },
}));

const FULL_HEIGHT = ['100%'];
const SLIDE = { duration: 180 };

// The library's own handle and background call themselves sliders, which they are not.
function Handle(): ReactNode {
  return <View style={useStyles().handle} />;
}

export function BottomPanel({ title, onClose, tall, footer, children }: SheetContent): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const content = (
    <InputComponentContext value={SheetTextInput as InputComponent}>
      <SheetHeader title={title} onClose={onClose} />
      <View style={[sheetStyles.body, tall && sheetStyles.tallBody]}>{children}</View>
      {footer ? <View style={sheetStyles.footer}>{footer}</View> : null}
      <View style={{ height: insets.bottom }} />
    </InputComponentContext>
  );

  return (
    <GestureHandlerRootView style={styles.root}>
      <BottomSheet
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        topInset={insets.top + space.xl}
        snapPoints={tall ? FULL_HEIGHT : undefined}
        enableDynamicSizing={!tall}
        enablePanDownToClose
        // Over-drag pads the sheet past the screen, and a browser scrolls into that padding when focus moves.
        enableOverDrag={false}
        overDragResistanceFactor={0}
        enableContentPanningGesture={false}
        keyboardBlurBehavior="restore"
        animationConfigs={SLIDE}
        handleComponent={Handle}
        backgroundComponent={null}
        style={styles.background}
        onClose={onClose}
      >
        {tall ? (
          <View style={styles.fill}>{content}</View>
        ) : (
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">{content}</BottomSheetScrollView>
        )}
      </BottomSheet>
    </GestureHandlerRootView>
  );
}
