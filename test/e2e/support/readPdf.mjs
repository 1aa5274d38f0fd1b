import { getDocument, OPS } from 'pdfjs-dist/legacy/build/pdf.mjs';

const IMAGE_OPERATORS = [OPS.paintImageXObject, OPS.paintImageXObjectRepeat];

async function readPage(page) {
  const { items } = await page.getTextContent();
  const { fnArray: operators, argsArray: operands } = await page.getOperatorList();
  const listOperands = (names) => operands.filter((_, index) => names.includes(operators[index]));
  return {
    text: items
      .map((item) => item.str)
      .join(' ')
      .replace(/\s+/g, ' '),
    images: listOperands(IMAGE_OPERATORS).map(([, width, height]) => ({ width, height })),
    fillColors: listOperands([OPS.setFillRGBColor]).map(
      (rgb) => `#${Buffer.from(rgb).toString('hex')}`,
    ),
  };
}

/** Returns the text, the images' pixel sizes and the fill colours of each page of a PDF. */
export async function readPdfPages(bytes) {
  const document = await getDocument({ data: new Uint8Array(bytes), verbosity: 0 }).promise;
  const pageNumbers = Array.from({ length: document.numPages }, (_, index) => index + 1);
  return Promise.all(pageNumbers.map(async (number) => readPage(await document.getPage(number))));
}
