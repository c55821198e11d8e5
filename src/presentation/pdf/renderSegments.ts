import { chunkItems } from '@/utils/collections';
import type { Task } from '@/utils/task';
import { getBarColor } from '../detail/segmentBars';
import type { SegmentColumn, SegmentRow, SegmentTable } from '../detail/segmentTable';
import type { SwimSetRow, SwimSummary } from '../detail/swimSets';
import { joinMeasurement } from '../format/metricFormat';
import { joinWithDots } from '../format/textFormat';
import { html, renderBar, type Markup } from './markup';
import { PAGE_COLORS } from './pageStyles';

/** Two tables of half as many rows fit on a page, side by side. */
const MAX_SECTION_ROW_COUNT = 90;
/** Fewer rows than this, such as a triathlon's, are one table. */
const MIN_DIVIDED_ROW_COUNT = 6;
const DIGIT_WIDTH = 7;

interface TableMarkup<Row> {
  title: string;
  caption: string;
  headings: Markup;
  renderRow: (row: Row) => Markup;
}

/** Returns one section for each page that `rows` need. */
function* renderSections<Row>(
  rows: readonly Row[],
  { title, caption, headings, renderRow }: TableMarkup<Row>,
): Task<Markup[]> {
  const sections: Markup[] = [];
  for (const sectionRows of chunkItems(rows, MAX_SECTION_ROW_COUNT)) {
    const tables: Markup[] = [];
    const tableCount = rows.length < MIN_DIVIDED_ROW_COUNT ? 1 : 2;
    for (const tableRows of chunkItems(sectionRows, Math.ceil(sectionRows.length / tableCount))) {
      tables.push(
        html`<table class="column">
          <tr>
            ${headings}
          </tr>
          ${tableRows.map(renderRow)}
        </table>`,
      );
      yield;
    }
    sections.push(
      html`<section class="segments">
        <div class="heading">
          <h2>${sections.length === 0 ? title : `${title}, continued`}</h2>
          <small>${caption}</small>
        </div>
        <div class="columns">${tables}</div>
      </section>`,
    );
  }
  return sections;
}

/** The minimum width gives the bars of all tables of one kind the same scale. */
function renderHeading({ heading, longestText }: SegmentColumn): Markup {
  return html`<th>
    <div style="min-width: ${longestText.length * DIGIT_WIDTH}px">${heading}</div>
  </th>`;
}

export function renderSegmentTable({
  title,
  columns,
  mainColumnIndex,
  rows,
  footnote,
}: SegmentTable): Task<Markup[]> {
  const insertBarCell = (cells: Markup[], barCell: Markup): Markup =>
    html`${cells.slice(0, mainColumnIndex + 1)}${barCell}${cells.slice(mainColumnIndex + 1)}`;
  const renderRow = ({ texts, bar, isRest }: SegmentRow): Markup => {
    const cells = texts.map(
      (text, index) =>
        html`<td>${index === mainColumnIndex && !isRest ? html`<b>${text}</b>` : text}</td>`,
    );
    const barCell = html`<td>
      ${bar && renderBar(bar.lengthFraction, getBarColor(bar, PAGE_COLORS))}
    </td>`;
    return html`<tr class="${isRest && 'rest'}">
      ${insertBarCell(cells, barCell)}
    </tr>`;
  };
  const headings = insertBarCell(columns.map(renderHeading), html`<th class="wide"></th>`);
  return renderSections(rows, { title, caption: footnote, headings, renderRow });
}

export function renderSwimSets({
  sets,
  poolLength,
  paceWithoutRests,
}: SwimSummary): Task<Markup[]> {
  const renderRow = ({ title, time, pace, restTime }: SwimSetRow): Markup =>
    html`<tr>
      <td>${title}</td>
      <td><b>${time}</b></td>
      <td>${pace}</td>
      <td>${restTime}</td>
    </tr>`;
  return renderSections(sets, {
    title: 'Sets',
    caption: joinWithDots([
      poolLength && `${joinMeasurement(poolLength)} pool`,
      paceWithoutRests && `${joinMeasurement(paceWithoutRests)} without rests`,
    ]),
    headings: html`<th>Set</th>
      <th>Time</th>
      <th>Pace</th>
      <th>Rest</th>`,
    renderRow,
  });
}
