export function createDataUri(mimeType: string, chunks: readonly Uint8Array[]): string {
  const binaryTexts = chunks.map((chunk) =>
    Array.from(chunk, (byte) => String.fromCharCode(byte)).join(''),
  );
  return `data:${mimeType};base64,${btoa(binaryTexts.join(''))}`;
}

/** The inverse of `createDataUri`. */
export function readDataUri(uri: string): Uint8Array {
  return Uint8Array.from(atob(uri.slice(uri.indexOf(',') + 1)), (character) =>
    character.charCodeAt(0),
  );
}
