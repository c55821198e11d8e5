import type { Measurement } from '../format/metricFormat';

/** HTML that is safe to insert. Only the `html` tag and constant text create one. */
export interface Markup {
  readonly htmlText: string;
}

type MarkupValue = Markup | string | number | false | null | undefined | MarkupValue[];

function renderValue(value: MarkupValue): string {
  if (value === false || value === null || value === undefined) return '';
  if (Array.isArray(value)) return value.map(renderValue).join('');
  if (typeof value === 'object') return value.htmlText;
  return String(value).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** A template tag that escapes every inserted string. False, null and undefined insert nothing. */
export function html(literals: TemplateStringsArray, ...values: MarkupValue[]): Markup {
  const parts = literals.map((literal, index) => literal + renderValue(values[index]));
  return { htmlText: parts.join('') };
}

/** A numeral followed by its smaller unit. */
export function renderMeasurement({ value, unit }: Measurement): Markup {
  return unit ? html`${value} <small>${unit}</small>` : html`${value}`;
}

/** A bar that fills `lengthFraction` of its table cell. */
export function renderBar(lengthFraction: number, color: string): Markup {
  const style = `width: ${Math.round(100 * lengthFraction)}%; background: ${color}`;
  return html`<div class="bar" style="${style}"></div>`;
}
