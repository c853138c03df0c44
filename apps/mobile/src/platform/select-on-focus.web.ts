import type { FocusEvent } from 'react';

/** react-native-web selects on a timer, which on a busy page fires after the first keys, and the next key erases them. */
function selectText({ currentTarget: input }: FocusEvent<HTMLInputElement>): void {
  const { value } = input;
  input.select();
  // Safari puts the caret back at the end of the click.
  setTimeout(() => input.value === value && document.activeElement === input && input.select());
}

export const SELECT_ON_FOCUS = { onFocus: selectText };
