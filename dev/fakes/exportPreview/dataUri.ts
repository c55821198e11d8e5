export function createDataUri(mimeType: string, text: string): string {
  return `data:${mimeType};charset=utf-8,${encodeURIComponent(text)}`;
}

/** The inverse of `createDataUri`. */
export function readDataUri(uri: string): string {
  return decodeURIComponent(uri.slice(uri.indexOf(',') + 1));
}
