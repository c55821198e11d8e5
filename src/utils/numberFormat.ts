import type { DisplayFormat } from '@/types/settings';

/** "1,234.50", with the device's separators. */
export function formatDecimal(
  value: number,
  fractionDigits: number,
  format: DisplayFormat,
): string {
  const digits = Math.abs(value).toFixed(fractionDigits);
  const [integerPart, fractionPart] = digits.split('.');
  const sign = value < 0 && Number(digits) > 0 ? '−' : '';
  const groupedPart = integerPart.replace(/\B(?=(\d{3})+$)/g, format.groupingSeparator);
  return sign + groupedPart + (fractionPart ? format.decimalSeparator + fractionPart : '');
}

/** "1234.5": text for an input field, without grouping or trailing zeros. */
export function formatInputDecimal(
  value: number,
  fractionDigits: number,
  format: DisplayFormat,
): string {
  return String(Number(value.toFixed(fractionDigits))).replace('.', format.decimalSeparator);
}

/** "52:18" or "3:41:09". With `hasHours`, "0:52:18". */
export function formatElapsedTime(durationSec: number, hasHours = false): string {
  const roundedSec = Math.round(durationSec);
  const hours = Math.floor(roundedSec / 3600);
  const minutes = String(Math.floor(roundedSec / 60) % 60);
  const seconds = String(roundedSec % 60).padStart(2, '0');
  if (hours === 0 && !hasHours) return `${minutes}:${seconds}`;
  return `${hours}:${minutes.padStart(2, '0')}:${seconds}`;
}
