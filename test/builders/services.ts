import { randomUUID } from 'node:crypto';
import type { DeviceServices } from '@/context/appServices';
import type { ExportFile, ExportFiles } from '@/types/services';
import { joinChunks } from '@/utils/fileChunks';
import { skipYield } from '@/utils/task';
import { InMemoryHealthStore } from '@dev/fakes/InMemoryHealthStore';
import { MemoryBatchFiles } from '@dev/fakes/MemoryBatchFiles';
import { createMemorySnapshotFiles, createMemoryStorage } from '@dev/fakes/memoryStorage';
import TextDateTimePicker from '@dev/fakes/TextDateTimePicker';
import FakeRouteMap from '../FakeRouteMap';
import { METRIC_FORMAT } from './formats';
import { NOW_MS } from './workouts';

/** A text file's `uri` is its content, so a test reads it from the `shareFile` call. */
function buildExportFiles(): ExportFiles {
  return {
    writeTrackFile: jest.fn(async (name, kind, chunks): Promise<ExportFile> => ({
      name,
      kind,
      uri: new TextDecoder().decode(await joinChunks(chunks)),
    })),
    printPdfFile: jest.fn(async (name, html): Promise<ExportFile> => ({
      name,
      kind: 'pdf',
      uri: html,
    })),
    capturePngFile: jest.fn(async (name): Promise<ExportFile> => ({
      name,
      kind: 'png',
      uri: name,
    })),
    shareFile: jest.fn().mockResolvedValue(undefined),
    saveToPhotos: jest.fn().mockResolvedValue('saved'),
    releaseFile: jest.fn().mockResolvedValue(undefined),
  };
}

/** Returns fake services. Those without state are Jest mock functions. */
export function buildServices(overrides: Partial<DeviceServices> = {}): DeviceServices {
  return {
    healthStore: new InMemoryHealthStore(),
    storage: createMemoryStorage(),
    snapshotFiles: createMemorySnapshotFiles(),
    batchFiles: new MemoryBatchFiles(),
    trackFiles: {
      pickFile: jest.fn().mockResolvedValue(null),
      pickFiles: jest.fn().mockResolvedValue([]),
      openFile: jest.fn(),
      subscribeToOpenedFiles: jest.fn(() => jest.fn()),
    },
    exportFiles: buildExportFiles(),
    pickPhoto: jest.fn().mockResolvedValue(null),
    haptics: { playConfirmation: jest.fn(), playError: jest.fn(), playSelection: jest.fn() },
    links: {
      openHealthAccess: jest.fn().mockResolvedValue(undefined),
      openHealthData: jest.fn().mockResolvedValue(undefined),
      openAppSettings: jest.fn().mockResolvedValue(undefined),
    },
    copyToClipboard: jest.fn().mockResolvedValue(true),
    keepScreenAwake: jest.fn(() => jest.fn()),
    RouteMap: FakeRouteMap,
    DateTimePicker: TextDateTimePicker,
    locale: METRIC_FORMAT,
    appVersion: '1.2.3',
    getNowMs: () => NOW_MS,
    createId: randomUUID,
    yieldControl: skipYield,
    ...overrides,
  };
}

/** Returns the files that were given to the share sheet. */
export function listSharedFiles({ exportFiles }: DeviceServices) {
  return jest.mocked(exportFiles.shareFile).mock.calls.map(([file]) => file);
}
