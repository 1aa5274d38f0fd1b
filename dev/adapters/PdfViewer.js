/** The PDF viewer adapter as the browser's built-in viewer. */
const PdfViewer = ({ uri }) => <iframe title="PDF" src={uri} style={{ flex: 1, border: 0 }} />;

export default PdfViewer;
