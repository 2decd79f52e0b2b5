import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ExportSelection } from './export.types';
import type { RecordKind } from './record.types';

export type TabParamList = Record<'home' | 'targets' | 'records' | 'settings', undefined>;

/** Each tool's route is named after its record kind. */
type ToolParamList = Record<RecordKind, { targetId: string | null }>;

export type RootStackParamList = ToolParamList & {
  tabs: NavigatorScreenParams<TabParamList> | undefined;
  soundCalibration: undefined;
  levelCalibration: undefined;
  targetDetail: { targetId: string };
  /** A null targetId adds a target. */
  targetForm: { targetId: string | null };
  recordDetail: { recordId: string };
  export: ExportSelection;
  backup: undefined;
  about: undefined;
  /** A null building lists the surveys of all buildings. */
  surveys: { building: string | null };
  addPoints: { building: string | null; isForNewSurvey: boolean };
  /** includesAllPoints starts with the whole building instead of the previous survey's points. */
  surveyForm: { building: string; includesAllPoints?: boolean };
  surveyMeasurement: { surveyId: string };
  surveyResult: { surveyId: string };
  surveyComparison: { surveyIds: [string, string] };
};

export type RootNavigation = NativeStackNavigationProp<RootStackParamList>;

export type ScreenProps<Route extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Route
>;
