import type { Task } from '@/utils/task';
import { GpxReader } from './gpx/GpxReader';
import type { RawTrack, TrackReader } from './rawTrack';
import { TcxReader } from './tcx/TcxReader';
import { TrackFileError } from './trackFileError';
import type { XmlHandler } from './xml/xmlRules';
import { XmlStream } from './xml/XmlStream';

/** Reads GPX or TCX, whichever the document's root names. */
export class XmlTrackReader implements TrackReader {
  private readonly decoder = new TextDecoder();
  private readonly stream = new XmlStream((rootName) => this.createReader(rootName));
  private reader: GpxReader | TcxReader | null = null;

  readBlock(block: Uint8Array): Task<void> {
    return this.stream.write(this.decoder.decode(block, { stream: true }));
  }

  *finish(): Task<void> {
    yield* this.stream.end();
    if (this.reader instanceof GpxReader && this.reader.hasOnlyWaypoints()) {
      throw new TrackFileError('onlyWaypoints');
    }
  }

  *takeTracks(): Task<RawTrack[]> {
    return this.reader ? yield* this.reader.takeTracks(!this.stream.isComplete()) : [];
  }

  private createReader(rootName: string): XmlHandler {
    if (rootName === 'gpx') this.reader = new GpxReader();
    else if (rootName === 'trainingcenterdatabase') this.reader = new TcxReader();
    else throw new TrackFileError('unknownFormat');
    return this.reader;
  }
}
