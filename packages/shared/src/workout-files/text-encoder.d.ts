/** Node, browsers and Hermes all have it, but the language's own types do not. */
declare class TextEncoder {
  encode(text: string): Uint8Array;
}
