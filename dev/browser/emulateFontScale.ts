import { TEXT_VARIANTS } from '@/components/ui/Text';
import { Dimensions } from 'react-native';

/** Imitates the system font size, which React Native for Web ignores, up to each text variant's own limit. */
export function emulateFontScale(fontScale: number) {
  Dimensions.get('window').fontScale = fontScale;
  const rules = Object.values(TEXT_VARIANTS).map(({ className, maxScale }) => {
    const [fontSize, lineHeight] = [...className.matchAll(/\[(\d+)px\]/g)].map(
      ([, pixels]) => Number(pixels) * Math.min(fontScale, maxScale),
    );
    return `[class*="${className}"]:not([data-testid="record-capture"] *) { font-size: ${String(fontSize)}px; line-height: ${String(lineHeight)}px }`;
  });
  rules.push(`input, textarea { font-size: ${16 * fontScale}px !important }`);
  document.head.append(Object.assign(document.createElement('style'), { textContent: rules.join('\n') }));
}
