import type { PayloadByKind, RecordKind } from '@/types/record.types';

export interface ReadingSections {
  /** Everything except the main reading. The other two are part of it. */
  details: boolean;
  chart: boolean;
  neighbors: boolean;
}

export const ALL_SECTIONS: ReadingSections = { details: true, chart: true, neighbors: true };

export interface ReadingProps<Kind extends RecordKind> {
  payload: PayloadByKind[Kind];
  sections?: ReadingSections;
}
