import { MISSING_VALUE } from '@/lib/format/localizer';
import { joinParts, limitLineBreaks } from '@/lib/format/text';
import { formatFields } from '@/lib/kinds/kindDefinitions';
import { formatCoordinates, getCoordinates } from '@/lib/records/coordinates';
import { getShortId } from '@/lib/records/recordNames';
import { formatRecordDateTime } from '@/lib/records/recordTime';
import { describeSurveyOutcome } from '@/lib/surveys/surveyLabels';
import { formatTargetPath } from '@/lib/targets/targetLabels';
import type { MeasurementRecord } from '@/types/record.types';
import { buildMarkup, type Markup } from './markup';
import type { Report } from './report.types';
import { renderFields } from './reportParts';

/** The last line repeats the target, because the section heading can be on an earlier page. */
export function renderRecord(
  record: MeasurementRecord,
  thumbnailUri: string,
  { targets, surveys, localizer }: Report,
): Markup {
  const coordinates = getCoordinates(record);
  const target = targets.find(({ id }) => id === record.targetId);
  const survey = surveys.find(({ id }) => id === record.surveyId);
  const outcome = describeSurveyOutcome(record, survey, localizer);
  const subtitle = joinParts(
    formatRecordDateTime(record, localizer),
    coordinates && formatCoordinates(coordinates),
  );
  return buildMarkup`
    <div class="record">
      <img src="${thumbnailUri}" alt="">
      <div>
        <p><b class="accent">${localizer.t(`tool.names.${record.kind}`)}</b> <span class="muted">${subtitle}</span></p>
        ${outcome && buildMarkup`<p><b class="${outcome.tone}">${outcome.label}</b> ${outcome.description}</p>`}
        ${renderFields(formatFields(record, localizer).filter(({ value }) => value !== MISSING_VALUE))}
        ${record.note !== null && buildMarkup`<p class="note">${limitLineBreaks(record.note)}</p>`}
        <p class="small muted">${joinParts(formatTargetPath(target, localizer.t), record.phoneModel, getShortId(record.id))}</p>
      </div>
    </div>`;
}
