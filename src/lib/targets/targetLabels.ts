import type { TFunction } from 'i18next';
import { joinParts } from '@/lib/format/text';
import type { TargetName } from '@/types/target.types';

export interface TargetLabel {
  title: string;
  subtitle: string;
}

/** Example: title "Roof · Antenna 1", subtitle "Harbour Tower · 12". An undefined target is Unassigned. */
export function getTargetLabel(target: TargetName | undefined, t: TFunction): TargetLabel {
  if (!target) return { title: t('common.unassigned'), subtitle: '' };

  const site = joinParts(target.building, target.floor);
  const position = joinParts(target.location, target.equipment);
  return position ? { title: position, subtitle: site } : { title: site, subtitle: '' };
}

/** Example: "Harbour Tower · 12 · Roof · Antenna 1". */
export function formatTargetPath(target: TargetName | undefined, t: TFunction): string {
  const { title, subtitle } = getTargetLabel(target, t);
  return joinParts(subtitle, title);
}

/** As getTargetLabel, with "Floor 12" for the floor, for readers outside the app. */
export function getFullTargetLabel(target: TargetName | undefined, t: TFunction): TargetLabel {
  return getTargetLabel(target && { ...target, floor: formatFloor(target.floor, t) }, t);
}

export function formatFloorHeading(floor: string, t: TFunction): string {
  return formatFloor(floor, t) || t('targets.noFloor');
}

/** Example: "Floor B1". A floor that is already a name, such as "Mezzanine" or "3F", gets no prefix. */
export function formatFloor(floor: string, t: TFunction): string {
  return /^([b-]?\d+|g)$/i.test(floor.normalize('NFKC')) ? t('common.floorName', { floor }) : floor;
}
