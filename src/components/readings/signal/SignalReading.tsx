import { ALL_SECTIONS, type ReadingProps } from '../reading.types';
import { CellSection } from './CellSection';
import { NeighborSection } from './NeighborSection';
import { SignalDialSection } from './SignalDialSection';
import { TrendSection } from './TrendSection';

export function SignalReading({ payload, sections = ALL_SECTIONS }: ReadingProps<'signal'>) {
  const hasService = payload.rsrp !== null;
  const hasTrend = payload.avg !== null;
  return (
    <>
      <SignalDialSection cell={payload} noServiceReason={payload.noServiceReason} />
      {sections.details && (
        <>
          {hasService && <CellSection payload={payload} />}
          {hasTrend && sections.chart && <TrendSection payload={payload} />}
          {payload.rsrp !== null && sections.neighbors && (
            <NeighborSection neighbors={payload.neighbors} servingRsrp={payload.rsrp} />
          )}
        </>
      )}
    </>
  );
}
