import { createContext, type ComponentType, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { commonText } from '@/i18n';
import { space } from '@/theme';
import { IconButton } from './button';
import { Row } from './layout';
import { Text } from './text';

export interface SheetContent {
  title: string;
  onClose: () => void;
  /** Nearly the whole height and no scrolling of its own, for a list that scrolls itself. */
  tall?: boolean;
  footer?: ReactNode;
  children: ReactNode;
}

export type InputComponent = ComponentType<TextInputProps & { ref?: Ref<TextInput> }>;
/** In a phone's bottom sheet a field must be the sheet's own input, or the keyboard covers it. */
export const InputComponentContext = createContext<InputComponent>(TextInput);

export const sheetStyles = StyleSheet.create({
  header: { paddingLeft: space.lg, paddingRight: space.xs },
  body: { gap: space.md, paddingHorizontal: space.lg, paddingBottom: space.lg },
  tallBody: { flex: 1, paddingBottom: 0 },
  footer: { gap: space.sm, paddingHorizontal: space.lg, paddingTop: space.sm, paddingBottom: space.lg },
});

export function SheetHeader({ title, onClose }: Pick<SheetContent, 'title' | 'onClose'>): ReactNode {
  return (
    <Row style={sheetStyles.header}>
      <Text kind="heading" role="heading" aria-level={2} grow>
        {title}
      </Text>
      <IconButton icon="close" tone="softInk" label={commonText('close')} onPress={onClose} />
    </Row>
  );
}
