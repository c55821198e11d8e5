import { sumBy } from '@/utils/collections';
import { convertQuantity } from './appleUnits';
import { getAttribute } from './TagScanner';

/** A `Workout` element, or one inside it. */
export interface AppleElement {
  /** The start tag. */
  tag: string;
  children: AppleElement[];
}

export function selectChildren({ children }: AppleElement, name: string): AppleElement[] {
  return children.filter(({ tag }) => tag.startsWith(name, 1));
}

/** Returns the element's own entry for `key`, never that of an element inside it. */
export function getMetadata(element: AppleElement, key: string): string | undefined {
  const entry = selectChildren(element, 'MetadataEntry').find(
    ({ tag }) => getAttribute(tag, 'key') === key,
  );
  return entry && getAttribute(entry.tag, 'value');
}

/** Reads a metadata value such as "8520 cm". Returns NaN without one. */
export function readMeters(element: AppleElement, key: string): number {
  const [valueText, unit] = (getMetadata(element, key) ?? '').split(' ');
  return convertQuantity(valueText, unit, 'm');
}

/** Reads an attribute such as `duration`, whose unit is in `durationUnit`. */
export function readQuantity({ tag }: AppleElement, name: string, targetUnit: string): number {
  return convertQuantity(getAttribute(tag, name), getAttribute(tag, `${name}Unit`), targetUnit);
}

/** Returns each tag once, because an export can repeat a workout's children. */
export function selectStatistics(element: AppleElement, typePrefix: string): string[] {
  const attribute = ` type="HKQuantityTypeIdentifier${typePrefix}`;
  const tags = selectChildren(element, 'WorkoutStatistics').map(({ tag }) => tag);
  return [...new Set(tags)].filter((tag) => tag.includes(attribute));
}

export function sumStatistics(element: AppleElement, typePrefix: string, unit: string): number {
  return sumBy(
    selectStatistics(element, typePrefix),
    (tag) => convertQuantity(getAttribute(tag, 'sum'), getAttribute(tag, 'unit'), unit) || 0,
  );
}
