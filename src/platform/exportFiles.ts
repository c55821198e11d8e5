import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { printToFileAsync } from 'expo-print';
import { shareAsync, type SharingOptions } from 'expo-sharing';
import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { PDF_PAGE } from '@/constants/pdfPage';
import type { ExportFile, ExportFiles } from '@/types/services';
import { createTemporaryFile, deleteTemporaryFile, moveToTemporaryFile } from './temporaryFiles';

const SHARING_OPTIONS: Record<ExportFile['kind'], SharingOptions> = {
  fit: { mimeType: 'application/vnd.ant.fit', UTI: 'com.garmin.fit' },
  tcx: { mimeType: 'application/vnd.garmin.tcx+xml', UTI: 'com.garmin.tcx' },
  gpx: { mimeType: 'application/gpx+xml', UTI: 'com.topografix.gpx' },
  zip: { mimeType: 'application/zip', UTI: 'public.zip-archive' },
  pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
  png: { mimeType: 'image/png', UTI: 'public.png' },
};

export const DEVICE_EXPORT_FILES: ExportFiles = {
  async writeTrackFile(name, kind, chunks) {
    const file = createTemporaryFile(name);
    try {
      file.create();
      for await (const chunk of chunks) file.write(chunk, { append: true });
    } catch (error) {
      deleteTemporaryFile(file.uri);
      throw error;
    }
    return { name, kind, uri: file.uri };
  },

  async printPdfFile(name, html) {
    const { width, height, margin } = PDF_PAGE;
    const margins = { top: margin, right: margin, bottom: margin, left: margin };
    // Without `textZoom`, Android's WebView applies the system text size to the page.
    const printed = await printToFileAsync({ html, width, height, margins, textZoom: 100 });
    const { uri } = await moveToTemporaryFile(printed.uri, name);
    return { name, kind: 'pdf', uri };
  },

  async capturePngFile(name, viewRef, sizePx) {
    // view-shot takes the size in points on iOS and in pixels on Android.
    const pixelsPerUnit = Platform.OS === 'ios' ? PixelRatio.get() : 1;
    const base64 = await captureRef(viewRef, {
      format: 'png',
      result: 'base64',
      width: sizePx.width / pixelsPerUnit,
      height: sizePx.height / pixelsPerUnit,
    });
    const file = createTemporaryFile(name);
    file.write(base64, { encoding: 'base64' });
    return { name, kind: 'png', uri: file.uri };
  },

  shareFile: ({ uri, name, kind }) =>
    shareAsync(uri, { ...SHARING_OPTIONS[kind], dialogTitle: name }),

  async saveToPhotos({ uri }) {
    const isWriteOnly = true;
    const { granted } = await requestPermissionsAsync(isWriteOnly, []);
    if (!granted) return 'denied';
    await Asset.create(uri);
    return 'saved';
  },

  async releaseFile({ uri }) {
    // An Android app can read the file after the share sheet closes; the next launch deletes it.
    if (Platform.OS === 'ios') deleteTemporaryFile(uri);
  },
};
