import { StyleSheet } from 'react-native';
import Pdf from 'react-native-pdf';

/** Displays the local PDF file at `uri`, filling its parent. */
const PdfViewer = ({ uri, onError }) => (
  <Pdf source={{ uri }} trustAllCerts={false} onError={onError} style={styles.viewer} />
);

const styles = StyleSheet.create({
  viewer: { flex: 1 },
});

export default PdfViewer;
