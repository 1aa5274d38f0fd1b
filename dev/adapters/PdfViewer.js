import { useEffect, useEffectEvent, useRef } from 'react';

import { colors } from '../../theme';

const PAGE_STYLE = 'display: block; width: 100%; margin-bottom: 8px';

/** Resolves with one canvas for each page of the PDF at `uri`. */
const renderPages = async (uri) => {
  // Once its worker module is loaded, PDF.js runs it in this thread and needs no worker URL.
  await import('pdfjs-dist/build/pdf.worker.mjs');
  const { getDocument } = await import('pdfjs-dist');
  const pdf = await getDocument(uri).promise;
  const canvases = [];
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber += 1) {
    const page = await pdf.getPage(pageNumber);
    const viewport = page.getViewport({ scale: window.devicePixelRatio });
    const { width, height } = viewport;
    const canvas = document.createElement('canvas');
    Object.assign(canvas, { width, height, style: PAGE_STYLE });
    await page.render({ canvasContext: canvas.getContext('2d'), viewport }).promise;
    canvases.push(canvas);
  }
  await pdf.destroy();
  return canvases;
};

/** The PDF viewer adapter on PDF.js, because headless Chromium leaves an embedded PDF blank. */
const PdfViewer = ({ uri, onError }) => {
  const containerRef = useRef(null);
  const handleError = useEffectEvent(onError);

  useEffect(() => {
    const container = containerRef.current;
    renderPages(uri).then(
      (canvases) => container.replaceChildren(...canvases),
      (error) => handleError(error),
    );
  }, [uri]);

  return <div ref={containerRef} style={{ flex: 1, overflowY: 'auto', background: colors.fill }} />;
};

export default PdfViewer;
