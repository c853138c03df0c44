import { useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, View } from 'react-native';
import { MAX_WIDTHS, radii, space, themedStyles, useSurroundings } from '@/theme';
import { Item, type ItemProps } from './item';
import { Column } from './layout';
import { onDemand } from './on-demand';
import { SheetHeader, sheetStyles, type SheetContent } from './sheet-frame';

const BottomPanel = onDemand(async () => (await import('./bottom-panel')).BottomPanel);
export const preloadSheets = BottomPanel.preload;

const useStyles = themedStyles((palette) => ({
  scrim: { position: 'absolute', inset: 0, backgroundColor: palette.scrim },
  centre: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.xxl,
    pointerEvents: 'box-none',
  },
  dialog: {
    width: '100%',
    maxWidth: MAX_WIDTHS.form,
    maxHeight: '100%',
    paddingTop: space.sm,
    borderRadius: radii.lg,
    backgroundColor: palette.sheet,
  },
  tallDialog: { height: '100%', maxHeight: 760 },
}));

function Dialog({ title, onClose, tall, footer, children }: SheetContent): ReactNode {
  const styles = useStyles();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.centre}>
      <View style={[styles.dialog, tall && styles.tallDialog]}>
        <SheetHeader title={title} onClose={onClose} />
        {tall ? (
          <View style={[sheetStyles.body, sheetStyles.tallBody]}>{children}</View>
        ) : (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={sheetStyles.body}>
            {children}
          </ScrollView>
        )}
        {footer ? <View style={sheetStyles.footer}>{footer}</View> : null}
      </View>
    </KeyboardAvoidingView>
  );
}

/** A bottom sheet on a phone and a centred dialog on a wide window. It is open while it is rendered. */
export function Sheet(content: SheetContent): ReactNode {
  const styles = useStyles();
  // A change of shape while it is open would lose what was typed in it.
  const [isDialog] = useState(useSurroundings().isWide);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={content.title}
      onRequestClose={content.onClose}
    >
      <Pressable aria-hidden tabIndex={-1} style={styles.scrim} onPress={content.onClose} />
      {isDialog ? <Dialog {...content} /> : <BottomPanel {...content} />}
    </Modal>
  );
}

export type MenuEntry = Pick<ItemProps, 'title' | 'detail' | 'icon' | 'iconTone' | 'tone'> & {
  onPress: () => void;
};

/** A list of actions, which closes on a choice. A false entry is left out. */
export function MenuSheet({
  title,
  entries,
  onClose,
}: {
  title: string;
  entries: (MenuEntry | false | undefined)[];
  onClose: () => void;
}): ReactNode {
  const choose = (entry: MenuEntry): void => {
    onClose();
    entry.onPress();
  };
  return (
    <Sheet title={title} onClose={onClose}>
      <Column gap="none">
        {entries.map(
          (entry) =>
            entry && <Item key={entry.title} bare {...entry} trailing={null} onPress={() => choose(entry)} />,
        )}
      </Column>
    </Sheet>
  );
}
