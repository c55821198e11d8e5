import { forEachBatch } from '@/utils/batches';
import type { Task } from '@/utils/task';
import type { ExportOutput } from '../export/trackWriter';
import { countPoints, listColumns, type PointField, type Points } from '../points';
import { buildXml, formatXmlTime } from './xmlWriting';

const POINT_BATCH_SIZE = 200;
/** Enough to keep every significant digit of a coordinate a millimeter from zero. */
const MAX_FRACTION_DIGITS = 25;

/** The text of each value that a point has. */
export type PointTexts = Partial<Record<PointField, string>>;

/** The markup of the points that have the same fields: `head`, then each value and its `tail`. */
interface PointTemplate {
  head: string;
  parts: { column: Float64Array; formatValue: (value: number) => string; tail: string }[];
}

/** An XML Schema decimal has no exponent, which `String` uses below 1e-6. */
function formatXmlDecimal(value: number): string {
  const isTiny = value < 1e-6 && value > -1e-6 && value !== 0;
  return isTiny ? value.toFixed(MAX_FRACTION_DIGITS) : `${value}`;
}

/**
 * Writes the points of an export. As in reading, fast-xml-parser handles each distinct shape once:
 * it builds the element with a placeholder for each value.
 */
export class XmlPointWriter {
  private readonly columns: { field: PointField; column: Float64Array }[];
  /** By a bit mask of the columns that have a value. */
  private readonly templates = new Map<number, PointTemplate>();

  constructor(
    private readonly points: Points,
    private readonly createElement: (texts: PointTexts) => object,
    private readonly output: ExportOutput,
  ) {
    this.columns = listColumns(points).map(([field, column]) => ({ field, column }));
  }

  /** Writes the points from `startIndex` up to `endIndex`, each segment in an element `tagName`. */
  *writeSegments(tagName: string, startIndex: number, endIndex: number): Task<void> {
    const { points, output } = this;
    const { segmentIndex } = points;
    const writeBatch = (fromOffset: number, toOffset: number): void => {
      let xml = '';
      for (let index = startIndex + fromOffset; index < startIndex + toOffset; index += 1) {
        const isFirst = index === startIndex || segmentIndex[index] !== segmentIndex[index - 1];
        const isLast = index === endIndex - 1 || segmentIndex[index] !== segmentIndex[index + 1];
        if (isFirst) xml += `<${tagName}>\n`;
        xml += this.formatPoint(index);
        if (isLast) xml += `</${tagName}>\n`;
      }
      output.write(xml);
      output.reportProgress((startIndex + toOffset) / countPoints(points));
    };
    yield* forEachBatch(endIndex - startIndex, writeBatch, POINT_BATCH_SIZE);
  }

  private formatPoint(index: number): string {
    const { columns } = this;
    let mask = 0;
    for (let bit = 0; bit < columns.length; bit += 1) {
      if (columns[bit].column[index] > -Infinity) mask |= 1 << bit;
    }
    const { head, parts } = this.templates.get(mask) ?? this.addTemplate(mask);
    let xml = head;
    for (let partIndex = 0; partIndex < parts.length; partIndex += 1) {
      const { column, formatValue, tail } = parts[partIndex];
      xml += formatValue(column[index]) + tail;
    }
    return xml;
  }

  private addTemplate(mask: number): PointTemplate {
    const texts: PointTexts = {};
    this.columns.forEach(({ field }, bit) => {
      if (mask & (1 << bit)) texts[field] = `{${bit}}`;
    });
    const [head, ...laterTexts] = `${buildXml(this.createElement(texts))}\n`.split('{');
    const parts = laterTexts.map((text) => {
      const [bit, tail] = text.split('}');
      const { field, column } = this.columns[Number(bit)];
      return { column, formatValue: field === 'timeMs' ? formatXmlTime : formatXmlDecimal, tail };
    });
    this.templates.set(mask, { head, parts });
    return { head, parts };
  }
}
