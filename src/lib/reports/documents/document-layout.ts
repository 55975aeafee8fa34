import { kebabCase } from 'es-toolkit';

import { formatDate } from '@/lib/format-date';
import { NO_VALUE, roundHalfAwayFromZero } from '@/lib/format-number';

import { DOCUMENT_STYLES } from './document-styles';
import { html, type Html, type HtmlContent } from './html';

export interface PrintDocument {
  fileName: string;
  html: string;
}

interface DocumentParts {
  title: string;
  /** Tells the file apart from others with the same title. */
  subject: string;
  subtitle: string;
  farmName: string;
  body: HtmlContent;
}

export interface Column {
  heading: string;
  /** Columns without it share the remaining width. */
  widthPct?: number;
  isNumeric?: boolean;
}

interface Table {
  /** Repeats on every page, with the column headings. */
  title?: string;
  columns: Column[];
  rows: HtmlContent[][];
  totalRows?: HtmlContent[][];
}

const bushelFormat = new Intl.NumberFormat('en-US', { minimumFractionDigits: 1, maximumFractionDigits: 1 });

/** Documents state bushels to a tenth, as elevator tickets do. */
export function formatBushels(bushels: number | null): string {
  return bushels === null ? NO_VALUE : bushelFormat.format(roundHalfAwayFromZero(bushels, 1));
}

export function createDocument({ title, subject, subtitle, farmName, body }: DocumentParts): PrintDocument {
  const page = html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <title>${title} ${subject}</title>
        ${DOCUMENT_STYLES}
      </head>
      <body>
        <header>
          <div>
            <h1>${title}</h1>
            <p>${subtitle}</p>
          </div>
          <strong>${farmName}</strong>
        </header>
        ${body}
        <footer>Prepared with Cartload on ${formatDate(new Date())}.</footer>
      </body>
    </html>`;
  return { fileName: `${kebabCase(`${title} ${subject}`)}.pdf`, html: page.markup };
}

export function renderTable({ title, columns, rows, totalRows = [] }: Table): Html {
  const classNames = columns.map((column) => (column.isNumeric ? 'number' : 'text'));
  const renderCells = (cells: HtmlContent[]) =>
    classNames.map((className, index) => html`<td class="${className}">${cells[index] ?? null}</td>`);

  return html`<table>
    <colgroup>
      ${columns.map(({ widthPct }) => html`<col style="width: ${widthPct ? `${widthPct}%` : 'auto'}" />`)}
    </colgroup>
    <thead>
      ${
        title !== undefined &&
        html`<tr>
          <th class="title" colspan="${String(columns.length)}">${title}</th>
        </tr>`
      }
      <tr>
        ${columns.map(({ heading }, index) => html`<th class="${classNames[index]!}">${heading}</th>`)}
      </tr>
    </thead>
    <tbody>
      ${rows.map(
        (cells) =>
          html`<tr>
            ${renderCells(cells)}
          </tr>`,
      )}
      ${totalRows.map(
        (cells) =>
          html`<tr class="total">
            ${renderCells(cells)}
          </tr>`,
      )}
    </tbody>
  </table>`;
}

export function renderDefinitions(valuesByLabel: Record<string, HtmlContent>, variant: 'details' | 'figures'): Html {
  const items = Object.entries(valuesByLabel).map(
    ([label, value]) =>
      html`<div>
        <dt>${label}</dt>
        <dd>${value || NO_VALUE}</dd>
      </div>`,
  );
  return html`<dl class="${variant}">${items}</dl>`;
}

export function renderCaptioned(text: string, caption: string | undefined): HtmlContent {
  return [text, caption ? html`<small>${caption}</small>` : null];
}

export function renderNotes(notes: string[]): Html {
  return html`<ul>
    ${notes.map((note) => html`<li>${note}</li>`)}
  </ul>`;
}

export function renderSignatureLines(...labels: string[]): Html {
  return html`<div class="signatures">${labels.map((label) => html`<small>${label}</small>`)}</div>`;
}
