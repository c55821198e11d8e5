import { XMLBuilder } from 'fast-xml-parser';
import type { Task } from '@/utils/task';
import type { ExportRows } from '../export/buildExportRows';
import type { ExportContent, ExportOutput } from '../export/trackWriter';
import { writeExtension } from '../extension/writeExtension';
import { MAX_VALUE_LENGTH } from './xmlValues';

export const XML_DECLARATION = '<?xml version="1.0" encoding="UTF-8"?>';

/** With the `u` flag, a surrogate that is not part of a pair matches too. */
const ILLEGAL_CHARACTER_PATTERN = /[^\t\n\x20-\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]/gu;

const builder = new XMLBuilder({ ignoreAttributes: false });

/** Returns whole elements. The builder escapes text, and omits an element whose value is undefined. */
export function buildXml(elements: object): string {
  return builder.build(elements);
}

/** Returns undefined if every value of `children` is, so that no empty element is written. */
export function omitIfEmpty(children: object): object | undefined {
  return Object.values(children).some((child) => child !== undefined) ? children : undefined;
}

/** Returns `text` without the characters that XML cannot represent, or undefined if none is left. */
export function removeIllegalCharacters(text: string | null | undefined): string | undefined {
  return text?.replace(ILLEGAL_CHARACTER_PATTERN, '') || undefined;
}

export function formatXmlTime(timeMs: number): string {
  return new Date(timeMs).toISOString();
}

/** The extension's text needs no escaping. It is cut into elements that the reader keeps whole. */
export function writeXmlExtension(
  content: ExportContent,
  rows: ExportRows,
  sportName: string,
  output: ExportOutput,
): Task<void> {
  return writeExtension(content, rows, sportName, (text) => {
    for (let offset = 0; offset < text.length; offset += MAX_VALUE_LENGTH) {
      output.write(
        `<lapwright:data>${text.slice(offset, offset + MAX_VALUE_LENGTH)}</lapwright:data>\n`,
      );
    }
  });
}
