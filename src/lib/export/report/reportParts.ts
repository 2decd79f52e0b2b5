import type { TFunction } from 'i18next';
import type { Localizer } from '@/lib/format/localizer';
import type { FormattedField } from '@/lib/kinds/kindDefinitions';
import { classifyRsrp, countQualities } from '@/lib/signal/quality';
import { formatRsrp } from '@/lib/surveys/surveyLabels';
import { buildMarkup, type Markup, type MarkupValue } from './markup';

export function renderStatistics(statistics: FormattedField[]): Markup {
  const cells = statistics.map(
    ({ label, value }) => buildMarkup`<div><b>${value}</b><span>${label}</span></div>`,
  );
  return buildMarkup`<div class="statistics">${cells}</div>`;
}

export function renderFields(fields: FormattedField[]): Markup {
  return buildMarkup`<dl>${fields.map(({ label, value }) => buildMarkup`<div><dt>${label}</dt><dd>${value}</dd></div>`)}</dl>`;
}

export function renderNotes(notes: (string | null)[]): Markup {
  return buildMarkup`${notes.map((note) => note !== null && buildMarkup`<p class="muted">${note}</p>`)}`;
}

export function renderTable(headers: string[], rows: MarkupValue[][]): Markup {
  const headerCells = headers.map((header) => buildMarkup`<th>${header}</th>`);
  const bodyRows = rows.map(
    (cells) => buildMarkup`<tr>${cells.map((cell) => buildMarkup`<td>${cell}</td>`)}</tr>`,
  );
  return buildMarkup`<table><thead><tr>${headerCells}</tr></thead><tbody>${bodyRows}</tbody></table>`;
}

/** The share of each signal quality, with a legend of counts. */
export function renderQualityBar(cells: { rsrp: number | null }[], t: TFunction): Markup {
  const qualityCounts = countQualities(cells);
  const segments = qualityCounts.map(
    ({ quality, count }) => count > 0 && buildMarkup`<i class="${quality}" style="flex:${count}"></i>`,
  );
  const legend = qualityCounts.map(
    ({ quality, count }) =>
      buildMarkup`<span class="${quality}">● ${t(`signal.quality.${quality}`)} ${count}</span> `,
  );
  return buildMarkup`<div class="bar">${segments}</div><p class="legend">${legend}</p>`;
}

export function renderRsrp(rsrpDbm: number | null, localizer: Localizer): Markup {
  const quality = classifyRsrp(rsrpDbm);
  const qualityLabel = rsrpDbm !== null && localizer.t(`signal.quality.${quality}`);
  return buildMarkup`<b class="${quality}">● ${formatRsrp(rsrpDbm, localizer)} ${qualityLabel}</b>`;
}
