import { screen } from '@testing-library/react-native';
import { advanceTime, pressControl, renderTool } from '@test/renderApp';

test('a constant light stays a valid reading although the sensor is silent', async () => {
  await renderTool('Light', 'light-constant');
  await advanceTime(30_000);
  expect(screen.getByLabelText('620 lx')).toBeVisible();
});

test('shows 620 lx as 57.6 fc', async () => {
  await renderTool('Light', 'light-constant');
  await pressControl('fc', 'radio');
  expect(screen.getByLabelText('57.6 fc')).toBeVisible();
});
