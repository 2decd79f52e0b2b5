import { clsx } from 'clsx';
import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

export function Card({ className, ...props }: ViewProps) {
  return <View className={clsx('gap-3 rounded-3xl bg-surface p-4', className)} {...props} />;
}

export function Divider() {
  return <View className="h-px bg-border" />;
}

/** Puts a divider between its children. */
export function DividedList({ children }: { children: ReactNode }) {
  return (
    <View>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && <Divider />}
            {child}
          </Fragment>
        ))}
    </View>
  );
}

export function ListCard({ children }: { children: ReactNode }) {
  return (
    <View className="rounded-3xl bg-surface px-4">
      <DividedList>{children}</DividedList>
    </View>
  );
}

interface ListCardSegmentProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row of a virtualised list, drawn so that consecutive segments look like a ListCard. */
export function ListCardSegment({ isFirst, isLast, children }: ListCardSegmentProps) {
  return (
    <View className={clsx('bg-surface px-4', isFirst && 'rounded-t-3xl', isLast && 'rounded-b-3xl')}>
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}
