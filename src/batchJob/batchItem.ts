import { z } from 'zod';
import { IMPORT_ITEM_SCHEMA } from './import/importItem';

export const BATCH_ITEM_SCHEMA = z.discriminatedUnion('kind', [IMPORT_ITEM_SCHEMA]);

/** One workout of a batch. It says where the samples are, and holds none. */
export type BatchItem = z.infer<typeof BATCH_ITEM_SCHEMA>;
