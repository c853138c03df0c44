import type { CSSProperties } from 'react';

// A skipped part keeps the size that it had when it was last drawn.
const drawn: CSSProperties = { containIntrinsicSize: 'auto 300px' };

export const OUT_OF_VIEW = { drawn, skipped: { ...drawn, contentVisibility: 'auto' } };
