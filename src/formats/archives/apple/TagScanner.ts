import { concatBytes } from '@/utils/fileChunks';

const LESS_THAN = 0x3c;
/** The rest of a longer tag is skipped. */
const MAX_TAG_BYTES = 16 * 1024;

/** A tag is the bytes from `startIndex`, which is at its "<", up to the next "<" at `endIndex`. */
export type TagListener = (bytes: Uint8Array, startIndex: number, endIndex: number) => void;

/** Splits XML at each "<" without decoding it: the parser skips nearly all tags of an export. */
export class TagScanner {
  private pendingBytes: Uint8Array = new Uint8Array();

  constructor(private readonly onTag: TagListener) {}

  write(chunk: Uint8Array): void {
    const bytes = concatBytes([this.pendingBytes, chunk]);
    let startIndex = 0;
    let endIndex = bytes.indexOf(LESS_THAN, 1);
    while (endIndex >= 0) {
      this.onTag(bytes, startIndex, endIndex);
      startIndex = endIndex;
      endIndex = bytes.indexOf(LESS_THAN, startIndex + 1);
    }
    this.pendingBytes = bytes.subarray(startIndex, startIndex + MAX_TAG_BYTES);
  }

  end(): void {
    this.write(Uint8Array.of(LESS_THAN));
  }
}

/** Returns a test of whether bytes continue with `text` at an index. */
export function createPrefixTest(text: string): (bytes: Uint8Array, startIndex: number) => boolean {
  const prefix = new TextEncoder().encode(text);
  return (bytes, startIndex) => {
    // From the end, where the names of record types differ.
    let index = prefix.length - 1;
    while (index >= 0 && bytes[startIndex + index] === prefix[index]) index -= 1;
    return index < 0;
  };
}

/**
 * Returns a character for each byte, many times faster than `TextDecoder`. The attributes that are
 * read are ASCII, or are only compared with each other, unless they go through `decodeUtf8`.
 */
export function decodeLatin1(bytes: Uint8Array, startIndex: number, endIndex: number): string {
  return Reflect.apply(String.fromCharCode, null, bytes.subarray(startIndex, endIndex));
}

/** Returns the text whose UTF-8 bytes `decodeLatin1` gave as `latin1Text`. */
export function decodeUtf8(latin1Text: string): string {
  return new TextDecoder().decode(
    Uint8Array.from(latin1Text, (character) => character.charCodeAt(0)),
  );
}

/** Returns the value with its entities undecoded, or "" if `tag` has no such attribute. */
export function getAttribute(tag: string, name: string): string {
  const nameIndex = tag.indexOf(` ${name}="`);
  const startIndex = nameIndex + name.length + 3;
  return nameIndex < 0 ? '' : tag.slice(startIndex, tag.indexOf('"', startIndex));
}
