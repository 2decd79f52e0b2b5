import type { ReactNode } from 'react';
import { View } from 'react-native';

/** Buttons side by side. Those that do not fit wrap to the next line. */
export function ButtonRow({ children }: { children: ReactNode }) {
  return <View className="flex-row flex-wrap items-center gap-2.5">{children}</View>;
}
