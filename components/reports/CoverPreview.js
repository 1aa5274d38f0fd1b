import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../theme';
import { PreviewLine, PreviewLogo, PreviewPage, PreviewPhoto } from './previewParts';

/** A miniature of a report's cover. */
const CoverPreview = ({ template: { primaryColor }, logoUri, photoUri, width }) => (
  <PreviewPage width={width}>
    <PreviewLogo uri={logoUri} height={32} />
    <PreviewPhoto uri={photoUri} style={styles.photo} />
    <PreviewLine width="35%" height={6} color={primaryColor} />
    <PreviewLine width="85%" height={12} color={colors.text} />
    <PreviewLine width="15%" height={4} color={primaryColor} />
    <PreviewLine width="70%" />
    <PreviewLine width="55%" />
    <View style={[styles.band, { backgroundColor: primaryColor }]} />
  </PreviewPage>
);

const styles = StyleSheet.create({
  photo: { height: 120, marginBottom: spacing.sm },
  band: { position: 'absolute', right: 0, bottom: 0, left: 0, height: spacing.lg },
});

export default CoverPreview;
