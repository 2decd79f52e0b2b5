import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

/** The title above a card, with an optional link or caption at the end. */
export function SectionHeader({ title, children }: { title: string; children?: ReactNode }) {
  return (
    <View className="min-h-12 flex-row flex-wrap content-center items-center justify-between gap-x-3 px-1">
      <Text variant="heading" role="heading" className="max-w-full py-2">
        {title}
      </Text>
      {children}
    </View>
  );
}

/** A SectionHeader and its content, for a screen that puts 12 dp between its children. */
export function Section({
  title,
  action,
  children,
}: {
  title: string;
  action?: ReactNode;
  children: ReactNode;
}) {
  return (
    <View className="-mt-1.5">
      <SectionHeader title={title}>{action}</SectionHeader>
      {children}
    </View>
  );
}

/** The first line inside a card. */
export function CardHeader({ title, caption }: { title: string; caption?: string }) {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3">
      <Text variant="heading" role="heading" className="max-w-full">
        {title}
      </Text>
      <Text variant="caption" tone="muted" className="max-w-full tabular-nums">
        {caption}
      </Text>
    </View>
  );
}
