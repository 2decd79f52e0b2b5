import type { PageLayout } from '@/types/export.types';

/** Page breaks are set on plain block elements only, which both print engines honour. Colours are the light theme's. */
export function buildReportStyles({ widthPt, heightPt, marginPt }: PageLayout): string {
  return `
    @page { size: ${widthPt}pt ${heightPt}pt; margin: ${marginPt}pt; @bottom-right { content: counter(page); font: 8pt sans-serif; color: #5b5b66; } }
    * { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
    body { font: 9pt/1.4 -apple-system, Roboto, 'Helvetica Neue', Arial, sans-serif; color: #18181b; overflow-wrap: anywhere; }
    h1 { font-size: 28pt; line-height: 1.15; margin: 48pt 0 8pt; }
    h2 { font-size: 15pt; line-height: 1.25; }
    h3 { font-size: 11.5pt; margin: 16pt 0 6pt; page-break-after: avoid; }
    h3 span { font-size: 9pt; font-weight: 400; margin-left: 6pt; }
    .page { page-break-before: always; }
    .block, tr { page-break-inside: avoid; }
    .chapter { margin-bottom: 24pt; }
    .heading { padding: 14pt 0 5pt; }

    .cover { position: relative; min-height: ${heightPt - 3 * marginPt}pt; padding-bottom: 24pt; }
    .brand { font-size: 12pt; font-weight: 700; color: #0463c8; }
    .lead { font-size: 13pt; color: #5b5b66; }
    .cover dl { margin-top: 12pt; }
    .cover dl div { width: 50%; }
    .cover dd { font-size: 11pt; }
    .disclaimer { position: absolute; bottom: 0; font-size: 8pt; color: #5b5b66; }

    .statistics { display: flex; margin: 16pt 0 10pt; padding: 12pt 0; border-radius: 16pt; background: #f4f4f5; text-align: center; }
    .statistics div { flex: 1; padding: 0 6pt; }
    .statistics div + div { border-left: 1px solid #e0e0e4; }
    .statistics b { display: block; font-size: 16pt; }
    .statistics span { font-weight: 600; color: #5b5b66; }
    .bar { display: flex; height: 11pt; }
    .bar i { margin-right: 1.5pt; border-radius: 3pt; background: var(--fill); }
    .legend { margin-top: 6pt; font-weight: 700; }
    .legend span { margin-right: 8pt; white-space: nowrap; }

    table { width: 100%; border-collapse: collapse; }
    th, td { min-width: 50pt; padding: 5pt 4pt; border-bottom: 1px solid #e0e0e4; text-align: left; }
    th { color: #5b5b66; }
    td b { white-space: nowrap; }
    .grid { display: flex; flex-wrap: wrap; }
    .grid div { width: 9.4%; margin: 0 0.6% 3pt 0; padding: 3pt 1pt; border: 1px solid transparent; border-radius: 6pt; background: var(--tint, #f4f4f5); text-align: center; }
    .grid span { display: block; font-size: 7.5pt; color: #5b5b66; }
    .grid .failure { border-color: #c01f2b; }

    .record { display: flex; align-items: flex-start; padding: 8pt 0; border-top: 1px solid #e0e0e4; }
    .record img { width: 160pt; margin-right: 10pt; }
    .record > div { flex: 1; min-width: 0; }
    dl { display: flex; flex-wrap: wrap; margin: 3pt 0; }
    dl div { min-width: 25%; padding: 0 6pt 2pt 0; line-height: 1.25; }
    dt, .small { font-size: 7.5pt; color: #5b5b66; }
    dd { font-weight: 600; }
    .note { margin-bottom: 4pt; padding: 4pt 7pt; border-radius: 6pt; background: #f4f4f5; white-space: pre-wrap; }

    .muted { color: #5b5b66; }
    .accent { color: #0463c8; margin-right: 4pt; }
    .excellent, .success { color: #0f7436; --fill: #16a34a; --tint: #e0efe6; }
    .good { color: #4c6f00; --fill: #84cc16; --tint: #ebf3da; }
    .fair { color: #856000; --fill: #eab308; --tint: #faf1d4; }
    .poor { color: #b2450a; --fill: #f97316; --tint: #fceadf; }
    .veryPoor, .danger { color: #c01f2b; --fill: #e5484d; --tint: #fae4e5; }
    .noService { color: #5b5b66; --fill: #5b5b66; --tint: #fae4e5; }
  `;
}
