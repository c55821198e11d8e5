import { createElement } from 'react';
import { Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import type { ExportFiles } from '@/types/services';
import { showPrompt } from '../prompts/promptStore';
import { captureElement, downloadFile } from './exportPreview/browserFiles';
import { createDataUri } from './exportPreview/dataUri';
import ExportPreview from './exportPreview/ExportPreview';

const IS_BROWSER = Platform.OS === 'web';

/** Keeps each file in a data URI. The summary stays HTML, which a phone would print to a PDF. */
export const DEV_EXPORT_FILES: ExportFiles = {
  async writeTrackFile(name, kind, chunks) {
    const allChunks: Uint8Array[] = [];
    for await (const chunk of chunks) allChunks.push(chunk);
    return { name, kind, uri: createDataUri('application/octet-stream', allChunks) };
  },

  async printPdfFile(name, html) {
    return { name, kind: 'pdf', uri: createDataUri('text/html', [new TextEncoder().encode(html)]) };
  },

  async capturePngFile(name, viewRef, sizePx) {
    const view: unknown = viewRef.current;
    const uri =
      IS_BROWSER && view instanceof HTMLElement
        ? await captureElement(view, sizePx)
        : await captureRef(viewRef, { result: 'data-uri' });
    return { name, kind: 'png', uri };
  },

  async shareFile(file) {
    const choice = await showPrompt({
      title: file.name,
      content: createElement(ExportPreview, { file }),
      choices: IS_BROWSER ? ['Download', 'Done'] : ['Done'],
    });
    if (choice === 'Download') await downloadFile(file.name.replace(/\.pdf$/, '.html'), file.uri);
  },

  async saveToPhotos() {
    const title = 'Allow Lapwright to add to your photos?';
    const choice = await showPrompt({ title, choices: ['Allow', 'Don’t allow'] });
    return choice === 'Allow' ? 'saved' : 'denied';
  },

  releaseFile: () => Promise.resolve(),
};
