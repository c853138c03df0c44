// react-native-web gives every view a dozen hooks and a paint layer of its own, which was most of a change of screen.
// These are bare elements that take the same styles. Their classes are in `public/index.html`.
'use no memo';
import { createElement, type CSSProperties, type MouseEvent, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Bounds, BoxProps, TappableProps, WordsProps } from './elements-contract';

type Css = [className: string, inline: CSSProperties | null];
/** react-native-web's `StyleSheet` is also the function that turns styles into CSS. */
const compile = StyleSheet as unknown as (style: unknown) => Css;

/** A tree with a level for each style in a list, so a list that has been seen costs a few lookups. */
interface Seen {
  css?: Css;
  followedBy?: WeakMap<object, Seen>;
}
const start: Seen = {};

function follow(seen: Seen, style: unknown): Seen {
  if (!style) return seen;
  if (Array.isArray(style)) return style.reduce<Seen>(follow, seen);
  const known = (seen.followedBy ??= new WeakMap()).get(style);
  if (known) return known;
  const added: Seen = {};
  seen.followedBy.set(style, added);
  return added;
}

function drawn(tag: string, kind: string, style: unknown, attributes: Record<string, unknown>): ReactNode {
  const [className, inline] = (follow(start, style).css ??= compile(style));
  attributes.className = `${kind} ${className}`;
  attributes.style = inline;
  return createElement(tag, attributes);
}

export function drawBox({ style, accessible: _, collapsable: __, ...attributes }: BoxProps): ReactNode {
  return drawn('div', 'box', style, attributes);
}

export const Box = (props: BoxProps): ReactNode => drawBox(props);

export function drawWords({
  style,
  numberOfLines,
  selectable,
  allowFontScaling: _,
  maxFontSizeMultiplier: __,
  ...attributes
}: WordsProps): ReactNode {
  const tag = attributes.role === 'heading' ? `h${attributes['aria-level'] ?? 1}` : 'span';
  const kind = `words${numberOfLines ? ' one-line' : ''}${selectable ? ' selectable' : ''}`;
  return drawn(tag, kind, style, attributes);
}

export function Tappable({
  style,
  onPress,
  accessibilityHint: _,
  accessibilityValue: __,
  ...attributes
}: TappableProps): ReactNode {
  const onClick = (event: MouseEvent): void => {
    // As on a phone, only the innermost control is pressed.
    event.stopPropagation();
    onPress?.();
  };
  return drawn('button', 'box tappable', style, { type: 'button', role: 'button', onClick, ...attributes });
}

export const boundsInWindow = async (view: Element): Promise<Bounds> => {
  const { x, y, width, height } = view.getBoundingClientRect();
  return { x, y, width, height };
};
