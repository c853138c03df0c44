import DateTimePicker from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { useState, type ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { commonText, dateText, deviceNoonOf } from '@/i18n';
import { space, TARGET_SIZE, useSurroundings } from '@/theme';
import { Tappable } from '@/platform/elements';
import { Text } from './text';

export interface MomentInputProps {
  mode: 'date' | 'time';
  label: string;
  /** `YYYY-MM-DD` or `HH:mm`, and empty when unset. */
  value: string;
  onChange: (value: string) => void;
}

const styles = StyleSheet.create({
  target: { flex: 1, minHeight: TARGET_SIZE, paddingHorizontal: space.md, justifyContent: 'center' },
});

export function MomentInput({ mode, label, value, onChange }: MomentInputProps): ReactNode {
  const { scheme } = useSurroundings();
  const [isOpen, setOpen] = useState(false);
  const isDate = mode === 'date';
  const write = (moment: Date): void => onChange(format(moment, isDate ? 'yyyy-MM-dd' : 'HH:mm'));
  const picker = value !== '' && (
    <DateTimePicker
      mode={mode}
      accessibilityLabel={label}
      themeVariant={scheme}
      value={isDate ? deviceNoonOf(value) : new Date(`2000-01-01T${value}:00`)}
      onValueChange={(_, moment) => {
        setOpen(false);
        write(moment);
      }}
      onDismiss={() => setOpen(false)}
    />
  );
  // iOS draws its own compact control; Android's picker is a dialog that shows while it is rendered.
  if (Platform.OS === 'ios' && picker) return picker;

  const open = (): void => {
    if (!value) write(new Date());
    setOpen(true);
  };
  return (
    <>
      <Tappable aria-label={label} accessibilityValue={{ text: value }} style={styles.target} onPress={open}>
        <Text kind="lead" tone={value ? 'ink' : 'faintInk'}>
          {value
            ? isDate
              ? dateText(value, 'd MMM yyyy')
              : value
            : commonText(isDate ? 'chooseDate' : 'chooseTime')}
        </Text>
      </Tappable>
      {isOpen && picker}
    </>
  );
}
