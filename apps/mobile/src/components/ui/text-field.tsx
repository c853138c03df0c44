import { createElement, use, useState, type ReactNode, type Ref } from 'react';
import { type TextInput, type TextInputProps } from 'react-native';
import { commonText } from '@/i18n';
import { Box } from '@/platform/elements';
import { SELECT_ON_FOCUS } from '@/platform/select-on-focus';
import { usePalette } from '@/theme';
import { IconButton } from './button';
import { FieldFrame, useFieldStyles, type FieldProps } from './field-frame';
import { Icon, type IconName } from './icon';
import { InputComponentContext } from './sheet-frame';
import { Text } from './text';

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'onChange' | 'onChangeText'> {
  onChange: (text: string) => void;
  unit?: string;
  icon?: IconName;
  trailing?: ReactNode;
  /** Centred and narrow, for a table. */
  cell?: boolean;
  ref?: Ref<TextInput>;
}

/** Takes react-hook-form's `field` as it is. */
export function TextField({
  label,
  hideLabel,
  hint,
  error,
  hideError,
  grow,
  unit,
  icon,
  trailing,
  cell,
  value,
  onChange,
  onFocus,
  onBlur,
  selectTextOnFocus,
  style,
  ...props
}: TextFieldProps): ReactNode {
  const styles = useFieldStyles();
  const palette = usePalette();
  const input = use(InputComponentContext);
  const [isFocused, setFocused] = useState(false);
  const selecting = selectTextOnFocus ? SELECT_ON_FOCUS : undefined;
  return (
    <FieldFrame
      label={label}
      hideLabel={hideLabel ?? cell}
      hint={hint}
      error={error}
      hideError={hideError}
      grow={grow}
      isFocused={isFocused}
    >
      {icon && (
        <Box style={styles.leading}>
          <Icon name={icon} tone="faintInk" />
        </Box>
      )}
      {createElement(input, {
        'aria-label': label,
        placeholderTextColor: palette.faintInk,
        ...props,
        ...selecting,
        value: value ?? '',
        onChangeText: onChange,
        onFocus: (event) => {
          setFocused(true);
          selecting?.onFocus?.(event);
          onFocus?.(event);
        },
        onBlur: (event) => {
          setFocused(false);
          onBlur?.(event);
        },
        style: [styles.input, props.multiline && styles.multiline, cell && styles.cell, style],
      })}
      {unit ? (
        <Text tone="softInk" style={styles.unit}>
          {unit}
        </Text>
      ) : null}
      {trailing}
    </FieldFrame>
  );
}

export function SearchField({
  label,
  value,
  onChange,
  autoFocus,
}: Pick<TextFieldProps, 'label' | 'value' | 'onChange' | 'autoFocus'>): ReactNode {
  const clear = (
    <IconButton
      icon="close"
      size={18}
      tone="softInk"
      label={commonText('clearSearch')}
      onPress={() => onChange('')}
    />
  );
  return (
    <TextField
      role="searchbox"
      label={label}
      hideLabel
      placeholder={label}
      icon="magnify"
      inputMode="search"
      autoCorrect={false}
      autoCapitalize="none"
      autoFocus={autoFocus}
      value={value}
      onChange={onChange}
      trailing={value ? clear : null}
    />
  );
}
