import { ALL_SECTIONS, type ReadingProps } from '../reading.types';
import { CellSection } from './CellSection';
import { NeighborSection } from './NeighborSection';
import { SignalDialSection } from './SignalDialSection';
import { TrendSection } from './TrendSection';

export function SignalReading({ payload, sections = ALL_SECTIONS }: ReadingProps<'signal'>) {
  const { rsrp } = payload;
  const hasService = rsrp !== null;
  const hasTrend = payload.avg !== null;
  return (
    <>
      <SignalDialSection cell={payload} noServiceReason={payload.noServiceReason} />
      {sections.details && (
        <>
          {hasService && <CellSection payload={payload} />}
          {hasTrend && sections.chart && <TrendSection payload={payload} />}
          {hasService && sections.neighbors && (
            <NeighborSection neighbors={payload.neighbors} servingRsrp={rsrp} />
          )}
        </>
      )}
    </>
  );
}
