import { OptionChip } from '@/components/ui/Chip';
import { Text } from '@/components/ui/Text';
import { clsx } from 'clsx';
import { useState, type ReactNode } from 'react';
import { Pressable, ScrollView, useWindowDimensions, View } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import { isScenarioName, SCENARIOS, type ScenarioName } from './scenarios';

const SIDE_PANEL_MIN_WINDOW_WIDTH = 860;

interface SimulatorFrameProps {
  scenarioName: ScenarioName;
  onSelect: (name: ScenarioName) => void;
  children: ReactNode;
}

/** Keeps the app at a phone's width, with the scenario list beside it or behind a bar above it. */
export function SimulatorFrame({ scenarioName, onSelect, children }: SimulatorFrameProps) {
  const hasSidePanel = useWindowDimensions().width >= SIDE_PANEL_MIN_WINDOW_WIDTH;
  const [isExpanded, setIsExpanded] = useState(false);

  function selectScenario(name: ScenarioName) {
    setIsExpanded(false);
    onSelect(name);
  }

  const scenarioList = (
    <ScrollView className="max-w-[460px]" contentContainerClassName="p-4">
      <Text variant="title">Simulator</Text>
      <Text variant="caption" tone="muted" className="mb-2">
        Selecting a scenario restarts the app. Only “default” keeps its data.
      </Text>
      <View className="flex-row flex-wrap gap-x-1.5">
        {Object.keys(SCENARIOS)
          .filter(isScenarioName)
          .map((name) => (
            <OptionChip
              key={name}
              label={name}
              isSelected={name === scenarioName}
              onPress={() => selectScenario(name)}
            />
          ))}
      </View>
    </ScrollView>
  );

  return (
    <View
      className="flex-1 flex-row justify-center bg-raised"
      style={{ paddingTop: initialWindowMetrics?.insets.top }}
    >
      <View className={clsx('w-full', hasSidePanel ? 'max-w-[390px]' : 'max-w-[440px]')}>
        {!hasSidePanel && (
          <Pressable
            role="button"
            aria-expanded={isExpanded}
            onPress={() => setIsExpanded(!isExpanded)}
            className="h-6 items-center justify-center"
          >
            <Text variant="axis" tone="muted">
              Simulator: {scenarioName} {isExpanded ? '▲' : '▼'}
            </Text>
          </Pressable>
        )}
        {!hasSidePanel && isExpanded && <View className="h-1/2">{scenarioList}</View>}
        <View className="flex-1 overflow-hidden">{children}</View>
      </View>
      {hasSidePanel && scenarioList}
    </View>
  );
}
