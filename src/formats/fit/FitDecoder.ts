import { concatBytes } from '@/utils/fileChunks';
import { updateCrc16 } from '../checksums';
import { assertCount } from '../trackFileError';
import { measureDefinition, parseDefinition, type FitDefinition } from './fitDefinition';
import { createNumberReader, type FieldReader } from './fitFields';
import { CHECKSUM_SIZE, DATA_SIZE_OFFSET, DEFINITION_FLAG, FIT_PROFILE } from './fitProfile';

const TIMESTAMP_SPEC = FIT_PROFILE.record.fields.timestamp;
const MIN_HEADER_SIZE = 12;
const SIGNATURE_OFFSET = 8;
const MAX_CACHED_DEFINITION_COUNT = 500;

const COMPRESSED_FLAG = 0x80;
/** Never set in the header of a data message. */
const RESERVED_FLAG = 0x20;
const LOCAL_NUMBER_MASK = 0x0f;
const TIME_OFFSET_MASK = 0x1f;

/** `offset` is that of the message's first field. `timestamp` is a FIT time, or NaN. */
export type MessageHandler = (bytes: Uint8Array, offset: number, timestamp: number) => void;

export interface FitListener {
  /** Called for each of the files that can be chained in one. */
  startFile(): void;
  /** Returns the handler of the messages of `definition`, or null to skip them undecoded. */
  createHandler(definition: FitDefinition): MessageHandler | null;
}

interface LocalMessage {
  size: number;
  isRecord: boolean;
  readTimestamp: FieldReader<number> | null;
  handler: MessageHandler | null;
}

export function hasFitSignature(bytes: Uint8Array): boolean {
  return String.fromCharCode(...bytes.subarray(SIGNATURE_OFFSET, MIN_HEADER_SIZE)) === '.FIT';
}

/**
 * Splits blocks of FIT data into messages, and keeps only the bytes of an incomplete one. It stops at
 * the first damaged message.
 */
export class FitDecoder {
  private pendingBytes: Uint8Array = new Uint8Array(0);
  private localMessages: (LocalMessage | undefined)[] = [];
  /** Suunto repeats a definition before nearly every message. */
  private readonly messagesByDefinition = new Map<string, LocalMessage>();
  /** What is left of the current file's data: 0 between files, and infinite if it is not stated. */
  private remainingSize = 0;
  private lastTimestamp = NaN;
  private messageCount = 0;
  /** Of the current file's bytes so far. Null once it has been verified. */
  private checksum: number | null = null;
  private hasWrongChecksum = false;
  private hasPartialRecord = false;
  /** The number of bytes that were written and not read. */
  private unreadSize = 0;
  private isStopped = false;

  constructor(private readonly listener: FitListener) {}

  write(block: Uint8Array): void {
    this.unreadSize += block.length;
    if (this.isStopped) return;
    const bytes = concatBytes([this.pendingBytes, block]);

    // Each `read` method returns the size that it consumed, or 0 if it cannot go on.
    let offset = 0;
    for (let size = -1; size !== 0 && offset < bytes.length; offset += size) {
      if (this.remainingSize > 0) size = this.readMessages(bytes, offset);
      else if (this.checksum !== null) size = this.readChecksum(bytes, offset);
      else size = this.readFileHeader(bytes, offset);
      if (this.checksum !== null && size > 0)
        this.checksum = updateCrc16(this.checksum, bytes.subarray(offset, offset + size));
    }
    this.pendingBytes = bytes.subarray(offset);
    this.unreadSize -= offset;
    assertCount(this.messageCount, 'messageCount');
  }

  /** True when less data was read than the current file's header states. */
  hasLostData(): boolean {
    return this.remainingSize > 0 && this.remainingSize !== Infinity;
  }

  /** A file is truncated if it is shorter than its header states, or ends inside a record. */
  findDamage(): 'truncated' | 'malformed' | 'checksum' | null {
    if (this.hasWrongChecksum) return 'checksum';
    if (!this.hasLostData()) return null;
    const sizeAfterData = this.unreadSize - this.remainingSize;
    const endsInsideRecord = this.hasPartialRecord && sizeAfterData <= CHECKSUM_SIZE;
    return sizeAfterData < 0 || endsInsideRecord ? 'truncated' : 'malformed';
  }

  private stop(): 0 {
    this.isStopped = true;
    return 0;
  }

  private readFileHeader(bytes: Uint8Array, offset: number): number {
    const header = bytes.subarray(offset);
    if (header.length < MIN_HEADER_SIZE) return 0;
    const headerSize = header[0];
    if (!hasFitSignature(header) || headerSize < MIN_HEADER_SIZE) return this.stop();
    if (header.length < headerSize) return 0;

    // A device writes the data size last, so it is 0 in a file that was never closed.
    const dataSize = new DataView(bytes.buffer).getUint32(offset + DATA_SIZE_OFFSET, true);
    this.remainingSize = dataSize || Infinity;
    this.checksum = 0;
    this.localMessages = [];
    this.messagesByDefinition.clear();
    this.lastTimestamp = NaN;
    this.listener.startFile();
    return headerSize;
  }

  /** A tool that computes no checksum writes 0. */
  private readChecksum(bytes: Uint8Array, offset: number): number {
    if (offset + CHECKSUM_SIZE > bytes.length) return 0;
    const statedChecksum = bytes[offset] | (bytes[offset + 1] << 8);
    this.hasWrongChecksum ||= statedChecksum !== 0 && statedChecksum !== this.checksum;
    this.checksum = null;
    return CHECKSUM_SIZE;
  }

  private readMessages(bytes: Uint8Array, startOffset: number): number {
    const endOffset = Math.min(bytes.length, startOffset + this.remainingSize);
    let offset = startOffset;
    for (let size = -1; size !== 0 && offset < endOffset; offset += size) {
      size = this.readMessage(bytes, offset);
      this.remainingSize -= size;
      this.messageCount += 1;
    }
    return offset - startOffset;
  }

  private readMessage(bytes: Uint8Array, offset: number): number {
    const header = bytes[offset];
    // A compressed header holds a 2-bit local number and the lowest 5 bits of the timestamp.
    const isCompressed = (header & COMPRESSED_FLAG) !== 0;
    if (!isCompressed && header & DEFINITION_FLAG) return this.readDefinition(bytes, offset);
    if (!isCompressed && header & RESERVED_FLAG) return this.stop();

    const message =
      this.localMessages[isCompressed ? (header >> 5) & 0b11 : header & LOCAL_NUMBER_MASK];
    if (!message) return this.stop();
    const { size, readTimestamp, handler } = message;
    if (size > this.remainingSize) {
      this.hasPartialRecord = message.isRecord;
      return this.stop();
    }
    // On Hermes, the `length` of a typed array is a slow getter.
    if (bytes[offset + size - 1] === undefined) return 0;

    let timestamp = readTimestamp ? readTimestamp(bytes, offset + 1) : NaN;
    if (isCompressed)
      timestamp = this.lastTimestamp + ((header - this.lastTimestamp) & TIME_OFFSET_MASK);
    if (timestamp >= 0) this.lastTimestamp = timestamp;
    handler?.(bytes, offset + 1, timestamp);
    return size;
  }

  private readDefinition(bytes: Uint8Array, offset: number): number {
    const size = measureDefinition(bytes, offset);
    if (size > this.remainingSize) return this.stop();
    if (Number.isNaN(size) || offset + size > bytes.length) return 0;

    const definitionBytes = bytes.subarray(offset, offset + size);
    const key: string = Reflect.apply(String.fromCharCode, null, definitionBytes);
    const message = this.messagesByDefinition.get(key) ?? this.createLocalMessage(definitionBytes);
    if (this.messagesByDefinition.size < MAX_CACHED_DEFINITION_COUNT)
      this.messagesByDefinition.set(key, message);
    this.localMessages[bytes[offset] & LOCAL_NUMBER_MASK] = message;
    return size;
  }

  private createLocalMessage(definitionBytes: Uint8Array): LocalMessage {
    const definition = parseDefinition(definitionBytes);
    return {
      size: 1 + definition.messageSize,
      isRecord: definition.messageNumber === FIT_PROFILE.record.number,
      readTimestamp: createNumberReader(
        definition.fields.get(TIMESTAMP_SPEC.number),
        TIMESTAMP_SPEC,
      ),
      handler: this.listener.createHandler(definition),
    };
  }
}
