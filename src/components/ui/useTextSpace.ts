import { use } from 'react';
import { useWindowDimensions } from 'react-native';
import { CaptureContext } from './CaptureContext';

/** How much text fits on a line: 'compact' on the narrowest phones, 'minimal' with a large system font. */
export function useTextSpace(): 'regular' | 'compact' | 'minimal' {
  const { width, fontScale } = useWindowDimensions();
  if (use(CaptureContext)) return 'regular';

  const scaledWidth = width / fontScale;
  if (scaledWidth < 290) return 'minimal';
  return scaledWidth < 360 ? 'compact' : 'regular';
}
