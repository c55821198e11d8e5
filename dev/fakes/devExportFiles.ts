import { captureRef } from 'react-native-view-shot';
import type { ExportFiles } from '@/types/services';
import { showPrompt } from '../prompts/promptStore';

function createDataUri(mimeType: string, text: string): string {
  return `data:${mimeType};charset=utf-8,${encodeURIComponent(text)}`;
}

export const DEV_EXPORT_FILES: ExportFiles = {
  writeGpxFile: async (name, textChunks) => {
    let text = '';
    for await (const chunk of textChunks) text += chunk;
    return { name, kind: 'gpx', uri: createDataUri('application/gpx+xml', text) };
  },
  printPdfFile: async (name, html) => ({
    name,
    kind: 'pdf',
    uri: createDataUri('text/html', html),
  }),
  capturePngFile: async (name, viewRef, sizePx) => {
    return { name, kind: 'png', uri: await captureRef(viewRef, { ...sizePx, result: 'data-uri' }) };
  },
  shareFile: async (file) => void (await showPrompt({ title: file.name, choices: ['Done'] })),
  saveToPhotos: async () => 'saved',
  releaseFile: () => Promise.resolve(),
};
