import { App } from '@/App';
import { createKeyValueStore } from '@/device/keyValueStore';
import type { Device } from '@/types/device.types';
import { use, useMemo, useState } from 'react';
import type { Host } from './host.types';
import { createScenarioDevice, isScenarioName, SCENARIOS, type ScenarioName } from './scenarios';
import { SimulatorFrame } from './SimulatorFrame';

/** Separate from the production store, so simulated readings never mix with real ones on a development build. */
const DEV_STORE_ID = 'mastmeter-dev';

function createDevDevice(scenarioName: ScenarioName, host: Host): Device {
  const fakeDevice = createScenarioDevice(SCENARIOS[scenarioName]);
  const keyValueStore =
    scenarioName === 'default' ? createKeyValueStore(DEV_STORE_ID) : fakeDevice.keyValueStore;
  return { ...fakeDevice, ...host.createAdapters(fakeDevice), keyValueStore };
}

export function DevApp({ hostPromise }: { hostPromise: Promise<Host> }) {
  const host = use(hostPromise);
  const [scenarioName, setScenarioName] = useState(
    isScenarioName(host.initialScenarioName) ? host.initialScenarioName : 'default',
  );
  const device = useMemo(() => createDevDevice(scenarioName, host), [scenarioName, host]);

  function selectScenario(name: ScenarioName) {
    host.rememberScenario(name);
    setScenarioName(name);
  }

  const app = <App key={scenarioName} device={device} />;
  if (!host.hasSimulatorPanel) return app;
  return (
    <SimulatorFrame scenarioName={scenarioName} onSelect={selectScenario}>
      {app}
    </SimulatorFrame>
  );
}
