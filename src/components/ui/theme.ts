import { useCSSVariable } from 'uniwind';
import type { ContentTone, Tone } from '@/types/theme.types';

// Maps each tone to its tokens in global.css. Class names are written in full, because Tailwind finds them by
// scanning the source.

const EXCELLENT = {
  token: 'excellent',
  fillToken: 'excellent-fill',
  text: 'text-excellent',
  tint: 'bg-excellent-tint',
  fill: 'bg-excellent-fill',
};
const GOOD = {
  token: 'good',
  fillToken: 'good-fill',
  text: 'text-good',
  tint: 'bg-good-tint',
  fill: 'bg-good-fill',
};
const FAIR = {
  token: 'fair',
  fillToken: 'fair-fill',
  text: 'text-fair',
  tint: 'bg-fair-tint',
  fill: 'bg-fair-fill',
};
const POOR = {
  token: 'poor',
  fillToken: 'poor-fill',
  text: 'text-poor',
  tint: 'bg-poor-tint',
  fill: 'bg-poor-fill',
};
const VERY_POOR = {
  token: 'very-poor',
  fillToken: 'very-poor-fill',
  text: 'text-very-poor',
  tint: 'bg-very-poor-tint',
  fill: 'bg-very-poor-fill',
};

export const TONE_STYLES: Record<Tone, typeof EXCELLENT> = {
  muted: { token: 'muted', fillToken: 'muted', text: 'text-muted', tint: 'bg-raised', fill: 'bg-muted' },
  accent: {
    token: 'accent',
    fillToken: 'accent',
    text: 'text-accent',
    tint: 'bg-accent-tint',
    fill: 'bg-accent',
  },
  excellent: EXCELLENT,
  good: GOOD,
  fair: FAIR,
  poor: POOR,
  veryPoor: VERY_POOR,
  success: EXCELLENT,
  warning: POOR,
  danger: VERY_POOR,
};

export const CONTENT_STYLES: Record<ContentTone, { token: string; text: string }> = {
  ...TONE_STYLES,
  foreground: { token: 'foreground', text: 'text-foreground' },
  inverse: { token: 'background', text: 'text-background' },
  onPrimary: { token: 'on-primary', text: 'text-on-primary' },
};

function useColorToken(token: string): string {
  return String(useCSSVariable(`--color-${token}`));
}

// The hooks below are for SVG and third-party components, which take no class names.

export function useSurfaceColor(token: 'background' | 'surface' | 'raised' | 'border'): string {
  return useColorToken(token);
}

export function useContentColor(tone: ContentTone): string {
  return useColorToken(CONTENT_STYLES[tone].token);
}

export function useFillColor(tone: Tone): string {
  return useColorToken(TONE_STYLES[tone].fillToken);
}
