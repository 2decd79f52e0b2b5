import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { BarometerScreen } from '@/screens/barometer/Barometer.screen';
import { ExportScreen } from '@/screens/export/Export.screen';
import { LevelScreen } from '@/screens/level/Level.screen';
import { LevelCalibrationScreen } from '@/screens/level/LevelCalibration.screen';
import { LightScreen } from '@/screens/light/Light.screen';
import { NfcScreen } from '@/screens/nfc/Nfc.screen';
import { RecordDetailScreen } from '@/screens/records/RecordDetail.screen';
import { AboutScreen } from '@/screens/settings/About.screen';
import { BackupScreen } from '@/screens/settings/Backup.screen';
import { SignalScreen } from '@/screens/signal/Signal.screen';
import { SoundScreen } from '@/screens/sound/Sound.screen';
import { SoundCalibrationScreen } from '@/screens/sound/SoundCalibration.screen';
import { AddPointsScreen } from '@/screens/surveys/AddPoints.screen';
import { SurveyComparisonScreen } from '@/screens/surveys/SurveyComparison.screen';
import { SurveyFormScreen } from '@/screens/surveys/SurveyForm.screen';
import { SurveyMeasurementScreen } from '@/screens/surveys/SurveyMeasurement.screen';
import { SurveyResultScreen } from '@/screens/surveys/SurveyResult.screen';
import { SurveysScreen } from '@/screens/surveys/Surveys.screen';
import { TargetDetailScreen } from '@/screens/targets/TargetDetail.screen';
import { TargetFormScreen } from '@/screens/targets/TargetForm.screen';
import { VibrationScreen } from '@/screens/vibration/Vibration.screen';
import type { RootStackParamList } from '@/types/navigation.types';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootStack() {
  // Only the tabs may freeze while covered: a frozen tool would not run the effect that stops its sensor.
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="tabs" component={Tabs} options={{ freezeOnBlur: true }} />
      <Stack.Screen name="signal" component={SignalScreen} />
      <Stack.Screen name="sound" component={SoundScreen} />
      <Stack.Screen name="soundCalibration" component={SoundCalibrationScreen} />
      <Stack.Screen name="light" component={LightScreen} />
      <Stack.Screen name="vibration" component={VibrationScreen} />
      <Stack.Screen name="level" component={LevelScreen} />
      <Stack.Screen name="levelCalibration" component={LevelCalibrationScreen} />
      <Stack.Screen name="barometer" component={BarometerScreen} />
      <Stack.Screen name="nfc" component={NfcScreen} />
      <Stack.Screen name="targetDetail" component={TargetDetailScreen} />
      <Stack.Screen name="targetForm" component={TargetFormScreen} />
      <Stack.Screen name="recordDetail" component={RecordDetailScreen} />
      <Stack.Screen name="export" component={ExportScreen} />
      <Stack.Screen name="surveys" component={SurveysScreen} />
      <Stack.Screen name="addPoints" component={AddPointsScreen} />
      <Stack.Screen name="surveyForm" component={SurveyFormScreen} />
      <Stack.Screen name="surveyMeasurement" component={SurveyMeasurementScreen} />
      <Stack.Screen name="surveyResult" component={SurveyResultScreen} />
      <Stack.Screen name="surveyComparison" component={SurveyComparisonScreen} />
      <Stack.Screen name="backup" component={BackupScreen} />
      <Stack.Screen name="about" component={AboutScreen} />
    </Stack.Navigator>
  );
}
