import type { Localizer } from '@/lib/format/localizer';
import { appendUnit } from '@/lib/format/text';
import type { PreviewByKind, Reading, RecordKind } from '@/types/record.types';
import { barometerKind } from './barometer.kind';
import type { Headline, KindDefinition } from './kind.types';
import { levelKind } from './level.kind';
import { lightKind } from './light.kind';
import { nfcKind } from './nfc.kind';
import { signalKind } from './signal.kind';
import { soundKind } from './sound.kind';
import { vibrationKind } from './vibration.kind';

export const KIND_DEFINITIONS: { [Kind in RecordKind]: KindDefinition<Kind> } = {
  signal: signalKind,
  sound: soundKind,
  light: lightKind,
  vibration: vibrationKind,
  level: levelKind,
  barometer: barometerKind,
  nfc: nfcKind,
};

export interface FormattedField {
  label: string;
  value: string;
}

/** A payload is also a valid preview. */
export function getHeadline<Kind extends RecordKind>(
  kind: Kind,
  preview: PreviewByKind[Kind],
  localizer: Localizer,
): Headline {
  return KIND_DEFINITIONS[kind].getHeadline(preview, localizer);
}

/** Returns the reading's values with their units, for Record detail and the PDF. */
export function formatFields<Kind extends RecordKind>(
  { kind, payload }: Reading<Kind>,
  { t, formatNumber }: Localizer,
): (FormattedField & { isCondition?: boolean })[] {
  return KIND_DEFINITIONS[kind].fields.flatMap((field) => {
    const value = field.getValue(payload, t);
    if (field.isCsvOnly || (field.isOptional && value === null)) return [];

    const formattedValue = typeof value === 'string' ? value : formatNumber(value, field.fractionDigits);
    return [
      {
        label: t(field.labelKey),
        value: appendUnit(formattedValue, field.unit),
        isCondition: field.isCondition,
      },
    ];
  });
}
