import { invariant } from 'es-toolkit';
import { v4 as createUuid } from 'uuid';
import { findNextPoint } from '@/lib/surveys/surveyOrder';
import { buildSurveyResult, type SurveyResult } from '@/lib/surveys/surveyResult';
import type { FrozenReading, RecordSummary } from '@/types/record.types';
import type { Survey, SurveyFields } from '@/types/survey.types';
import type { RecordService } from './record.service';
import type { Database } from './storage/database';

export type SurveyService = ReturnType<typeof createSurveyService>;

export function createSurveyService({ surveys, targets }: Database, records: RecordService) {
  function getResult(surveyId: string): SurveyResult {
    const survey = surveys.getRow(surveyId);
    invariant(survey, `No survey has surveyId ${surveyId}`);
    return buildSurveyResult(survey, records.store.getState(), targets.store.getState());
  }

  function updateSurvey(surveyId: string, changes: Partial<Survey>) {
    const survey = surveys.getRow(surveyId);
    if (survey) surveys.putRows([{ ...survey, ...changes }]);
  }

  /** Returns the id of the new survey. */
  function startSurvey(fields: SurveyFields): string {
    const id = createUuid();
    const progress = { currentTargetId: fields.targetIds[0] ?? null, finishedAt: null, finalPoints: null };
    surveys.putRows([{ ...fields, ...progress, id, startedAt: new Date().toISOString() }]);
    return id;
  }

  function goToPoint(surveyId: string, targetId: string | null) {
    updateSurvey(surveyId, { currentTargetId: targetId });
  }

  function goToNextPoint(surveyId: string, targetId: string) {
    goToPoint(surveyId, findNextPoint(getResult(surveyId), targetId)?.targetId ?? null);
  }

  /** The record is stored first. After a crash between the two writes, the survey resumes at the saved point. */
  function savePoint(surveyId: string, targetId: string, reading: FrozenReading) {
    records.saveReading(reading, { surveyId, targetId });
    goToNextPoint(surveyId, targetId);
  }

  /** Ignores a record from the future, which a corrected clock or an import can leave. */
  function findLastRecord(surveyId: string): RecordSummary | undefined {
    const now = new Date().toISOString();
    return records.store
      .getState()
      .find((summary) => summary.surveyId === surveyId && summary.takenAt <= now);
  }

  /** Returns to the record's point and deletes the record. An earlier reading of that point counts again. */
  function undoSave(surveyId: string, { id, targetId }: Pick<RecordSummary, 'id' | 'targetId'>) {
    if (targetId !== null) goToPoint(surveyId, targetId);
    records.deleteRecords([id]);
  }

  function finishSurvey(surveyId: string) {
    updateSurvey(surveyId, {
      finishedAt: new Date().toISOString(),
      finalPoints: getResult(surveyId).points,
      currentTargetId: null,
    });
  }

  return {
    store: surveys.store,
    getSurvey: surveys.getRow,
    getResult,
    startSurvey,
    goToPoint,
    goToNextPoint,
    savePoint,
    findLastRecord,
    undoSave,
    finishSurvey,
    renameSurvey: (surveyId: string, name: string) => updateSurvey(surveyId, { name }),
    /** The records stay. Their surveyId has no effect unless the survey is imported again. */
    deleteSurvey: (surveyId: string) => surveys.deleteRows([surveyId]),
  };
}
