import type { QualityBand } from './signal.types';

/** A colour with a meaning. Each has a text colour, a tinted background and a fill for graphs. */
export type Tone = 'muted' | 'accent' | 'success' | 'warning' | 'danger' | QualityBand;

/** The colour of text or an icon. */
export type ContentTone = Tone | 'foreground' | 'inverse' | 'onPrimary';
