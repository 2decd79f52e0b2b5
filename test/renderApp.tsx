import { act, fireEvent, renderAsync, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { AppState, type AppStateStatus } from 'react-native';
import { toast } from 'sonner-native';
import { App } from '@/App';
import type { Dataset } from '@/types/export.types';
import type { FakeDevice } from '@dev/createFakeDevice';
import { createScenarioDevice, SCENARIOS, type Scenario, type ScenarioName } from '@dev/scenarios';

/** Local noon on the day of the default record from buildRecord. */
const TEST_START_TIME = new Date(2027, 0, 8, 12);

/** Long enough for a tool to show its first value. Vibration first fills its one-second window. */
const FIRST_VALUE_DELAY_MS = 900;
const FIRST_VIBRATION_VALUE_DELAY_MS = 2000;

const appStateListeners = new Set<(state: AppStateStatus) => void>();
let commitCount = 0;

/** Renders the whole app on a fake phone, with fake timers. */
export async function renderApp(scenario: ScenarioName | Scenario = {}): Promise<FakeDevice> {
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask'], now: TEST_START_TIME });
  AppState.currentState = 'active';
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_type, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });

  const device = createScenarioDevice(typeof scenario === 'string' ? SCENARIOS[scenario] : scenario);
  await mountApp(device);
  return device;
}

export function renderAppWithData(dataset: Partial<Dataset>, scenario: Scenario = {}): Promise<FakeDevice> {
  return renderApp({ ...scenario, buildDataset: () => dataset });
}

/** Renders the app and opens a tool from Home. */
export async function renderTool(toolName: string, scenario?: ScenarioName | Scenario): Promise<FakeDevice> {
  const device = await renderApp(scenario);
  await openTool(toolName);
  return device;
}

export async function openTool(toolName: string) {
  await pressControl(toolName);
  await advanceTime(toolName === 'Vibration' ? FIRST_VIBRATION_VALUE_DELAY_MS : FIRST_VALUE_DELAY_MS);
}

/** Starts the app again with only what device has stored. */
export async function restartApp(device: FakeDevice) {
  await screen.unmountAsync();
  await mountApp(device);
}

async function mountApp(device: FakeDevice) {
  toast.dismiss();
  await renderAsync(
    <Profiler id="app" onRender={() => commitCount++}>
      <App device={device} />
    </Profiler>,
  );
}

export function getCommitCount(): number {
  return commitCount;
}

export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function setAppState(state: AppStateStatus) {
  AppState.currentState = state;
  act(() => appStateListeners.forEach((listener) => listener(state)));
  await advanceTime(0);
}

/** Of several matches, returns the last, which is the one in an open sheet or dialog. */
export function getControl(name: string | RegExp, role = 'button') {
  const controls = screen.getAllByRole(role, { name });
  return controls.reduce((_earlier, later) => later);
}

export async function pressControl(name: string | RegExp, role?: string) {
  fireEvent.press(getControl(name, role));
  await advanceTime(0);
}

export async function typeText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime(0);
}

/** Taps Save on a tool and then in its save sheet. */
export async function saveReading() {
  await pressControl('Save');
  await pressControl('Save');
}

/** Returns the off-screen view that is about to become an image. */
export function queryCaptureView() {
  return screen.queryByTestId('record-capture', { includeHiddenElements: true });
}

/** Jest has no layout engine, so this fires the layout event that each pending capture waits for. */
export async function completeCaptures() {
  for (let view = queryCaptureView(); view; view = queryCaptureView()) {
    fireEvent(view, 'layout', { nativeEvent: { layout: { width: 360, height: 900 } } });
    await advanceTime(50);
  }
}
