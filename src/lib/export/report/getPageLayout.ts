import type { PageLayout } from '@/types/export.types';

/** The regions whose paper size is US Letter in Unicode CLDR. */
const LETTER_REGIONS = ['BZ', 'CA', 'CL', 'CO', 'CR', 'GT', 'MX', 'NI', 'PA', 'PH', 'PR', 'SV', 'US', 'VE'];

const A4_LAYOUT = { widthPt: 595, heightPt: 842, marginPt: 40 };
const LETTER_LAYOUT = { widthPt: 612, heightPt: 792, marginPt: 40 };

export function getPageLayout(regionCode: string | null): PageLayout {
  return LETTER_REGIONS.includes(regionCode ?? '') ? LETTER_LAYOUT : A4_LAYOUT;
}
