import workerUri from 'pdfjs-dist/build/pdf.worker.min.mjs?url';
import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';
import type { PdfViewProps } from '../../../src/services/DeviceServices';

const RENDER_SCALE = 1.5;

async function renderPages(
  uri: string,
  container: HTMLElement,
  signal: AbortSignal,
): Promise<void> {
  const { getDocument, GlobalWorkerOptions } = await import('pdfjs-dist');
  GlobalWorkerOptions.workerSrc = workerUri;
  const pdf = await getDocument({ url: uri }).promise;
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
    const page = await pdf.getPage(pageNumber);
    if (signal.aborted) {
      break;
    }
    const viewport = page.getViewport({ scale: RENDER_SCALE });
    const canvas = container.appendChild(document.createElement('canvas'));
    canvas.width = viewport.width;
    canvas.height = viewport.height;
    await page.render({ canvas, viewport }).promise;
    canvas.dataset.testid = 'pdf-page';
  }
  await pdf.destroy();
}

export function PdfView({ uri, onError }: PdfViewProps): ReactElement {
  const containerRef = useRef<HTMLDivElement>(null);
  const handleError = useEffectEvent(onError);

  useEffect(() => {
    const controller = new AbortController();
    if (containerRef.current) {
      renderPages(uri, containerRef.current, controller.signal).catch(() =>
        handleError(),
      );
    }
    return () => controller.abort();
  }, [uri]);

  return <div key={uri} ref={containerRef} className="pdf-view" />;
}
