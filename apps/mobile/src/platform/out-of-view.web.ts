import type { CSSProperties } from 'react';

// A skipped part keeps the size that it had when it was last drawn.
const drawn: CSSProperties = { containIntrinsicSize: 'auto 300px' };

// Unlike `display: none` it keeps the layout, so a tab comes back without being laid out again.
const hidden: CSSProperties = { contentVisibility: 'hidden' };

export const OUT_OF_VIEW = { drawn, skipped: { ...drawn, contentVisibility: 'auto' }, hidden };
