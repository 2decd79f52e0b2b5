import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';

interface TopicCardProps {
  icon: LucideIcon;
  title: string;
  subtitle?: string;
  message: string;
  children?: ReactNode;
}

export function TopicCard({ message, children, ...rowProps }: TopicCardProps) {
  return (
    <Card>
      <View className="-my-3">
        <Row {...rowProps} />
      </View>
      <Text tone="muted">{message}</Text>
      {children}
    </Card>
  );
}
