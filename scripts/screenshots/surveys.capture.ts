import { test } from './fixtures';

test('new survey', async ({ camera }) => {
  await camera.openScenario('signal-no-service');
  await camera.tapLabel('home.surveys.title');
  await camera.captureScreen('surveys--empty');
  await camera.tapLabel('surveys.addPoints.title');
  await camera.fillField('targets.fields.building', 'Harbour Tower');
  await camera.fillField('surveys.addPoints.firstFloor', 'B1');
  await camera.fillField('surveys.addPoints.lastFloor', '1');
  await camera.fillField('surveys.addPoints.pointsPerFloor', '1');
  await camera.captureScreen('survey-add-points');
  await camera.tapLabel('surveys.addPoints.title');
  await camera.captureScreen('survey-form');
  await camera.tapLabel('surveys.points');
  await camera.captureScreen('survey-form--points');
  await camera.tapLabel('common.close');
  await camera.tapLabel('surveys.form.start');
  await camera.tapLabel('surveys.walk.saveAndNext');
  await camera.captureScreen('survey-walk--no-service');
  await camera.tapLabel('surveys.walk.skip');
  await camera.captureScreen('survey-walk--end');
  await camera.tapLabel('surveys.undo.title');
  await camera.captureScreen('survey-walk--undo');
});

test('open survey', async ({ app, camera }) => {
  await camera.openScenario('demo-open-survey');
  await camera.tapLabel('home.surveys.title');
  await camera.captureScreen('surveys');
  await app.tapControl(/^After install/);
  await camera.captureScreen('survey-result');
  await camera.captureScrolled('survey-result--end');
  await camera.tapLabel('surveys.continue');
  await camera.captureScreen('survey-walk');
  await camera.tapLabel('surveys.walk.change');
  await camera.captureScreen('survey-walk--points');
  await camera.tapLabel('common.close');
  await camera.tapLabel('surveys.walk.showResult');
  await camera.tapLabel('surveys.compare');
  await camera.captureScreen('survey-comparison');
});
