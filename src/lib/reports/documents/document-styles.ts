import { THEMES } from '@/constants/theme';

import type { Html } from './html';

const { colors } = THEMES.light;

/** Sets no page size, so that the device's paper size applies. Borders carry the design, since backgrounds may not print. */
export const DOCUMENT_STYLES: Html = {
  markup: `<style>
@page {
  margin: 0.5in;
  @bottom-right { content: "Page " counter(page) " of " counter(pages); font: 8pt sans-serif; color: ${colors.foregroundMuted}; }
}
* { box-sizing: border-box; margin: 0; }
body {
  font: 9.5pt/1.4 -apple-system, Roboto, "Segoe UI", Helvetica, Arial, sans-serif;
  color: ${colors.foreground};
  overflow-wrap: anywhere;
  -webkit-print-color-adjust: exact;
}
header { display: flex; gap: 24pt; align-items: flex-end; padding-bottom: 10pt; border-bottom: 2.5pt solid ${colors.primary}; }
header > :first-child { flex: none; }
header > :last-child { flex: 1; text-align: right; }
h1 { font-size: 21pt; line-height: 1.2; color: ${colors.primary}; }
h2 { margin: 16pt 0 6pt; font-size: 12pt; break-after: avoid; }
header strong { font-size: 12pt; }
small, dt, header p, footer, li { color: ${colors.foregroundMuted}; }
small, dt, footer, li { font-size: 8pt; }
small { display: block; font-weight: 400; }
dl { display: grid; grid-template-columns: repeat(4, minmax(0, 1fr)); gap: 10pt; margin-top: 14pt; }
dd { font-size: 10.5pt; font-weight: 600; }
.figures > div { padding: 8pt 10pt; border: 1pt solid ${colors.border}; border-radius: 6pt; background: ${colors.background}; }
.figures dd { font-size: 16pt; }
table { width: 100%; border-collapse: collapse; table-layout: fixed; font-size: 8.5pt; }
table + table { margin-top: 14pt; }
tr, li, .signatures { break-inside: avoid; }
th, td { padding: 3.5pt 4pt; border-bottom: 0.5pt solid ${colors.border}; text-align: left; vertical-align: top; }
th { font-size: 8pt; color: ${colors.foregroundMuted}; vertical-align: bottom; border-bottom: 1pt solid ${colors.foregroundMuted}; }
th.title { font-size: 10pt; color: ${colors.foreground}; background: ${colors.primaryContainer}; border: 0; }
.number { text-align: right; font-variant-numeric: tabular-nums; }
.number + .text { padding-left: 12pt; }
.total td { font-weight: 700; background: ${colors.background}; }
.total { break-before: avoid; }
.multiline { white-space: pre-line; }
ul { margin-top: 8pt; padding-left: 12pt; }
.signatures { display: flex; gap: 24pt; padding-top: 44pt; }
.signatures small { flex: 1; padding-top: 3pt; border-top: 0.75pt solid ${colors.foregroundMuted}; }
footer { margin-top: 16pt; break-before: avoid; }
</style>`,
};
