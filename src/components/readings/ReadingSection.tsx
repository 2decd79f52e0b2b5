import { use, type ReactNode } from 'react';
import { View } from 'react-native';
import { CaptureContext } from '@/components/ui/CaptureContext';
import { Card } from '@/components/ui/Card';

/** One block of a reading view: a card on screen, a ruled section in an image. */
export function ReadingSection({ children }: { children: ReactNode }) {
  const isCapture = use(CaptureContext);
  if (isCapture) return <View className="gap-3 border-t border-border py-3.5">{children}</View>;
  return <Card>{children}</Card>;
}
