import { captureRef } from 'react-native-view-shot';
import type { MapSize } from '@/types/routeMap';

export async function downloadFile(fileName: string, dataUri: string): Promise<void> {
  // A browser limits the length of a link's data URI, which a long GPX file exceeds.
  const href = URL.createObjectURL(await (await fetch(dataUri)).blob());
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
  URL.revokeObjectURL(href);
}

/**
 * Resolves a PNG data URI of `element`. In a browser, view-shot draws at the screen's resolution and
 * misplaces text under a scaled ancestor, so it is given a copy that covers `sizePx` screen pixels.
 */
export async function captureElement(element: HTMLElement, sizePx: MapSize): Promise<string> {
  const [width, height] = [sizePx.width / devicePixelRatio, sizePx.height / devicePixelRatio];
  const copy = element.cloneNode(true) as HTMLElement;
  copy.style.transformOrigin = 'top left';
  copy.style.transform = `scale(${width / element.offsetWidth})`;
  const container = document.createElement('div');
  container.style.cssText = `position: fixed; top: 0; z-index: -1; width: ${width}px; height: ${height}px`;
  container.append(copy);
  document.body.append(container);
  try {
    return await captureRef(container, { ...sizePx, result: 'data-uri' });
  } finally {
    container.remove();
  }
}
