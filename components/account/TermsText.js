import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../theme';
import { parseTermsBody } from '../../utils/termsBody';
import AppText from '../AppText';

/** The `body` of a terms version as headings and paragraphs. */
const TermsText = ({ body }) => (
  <View style={styles.blocks}>
    {parseTermsBody(body).map(({ isHeading, text }, index) =>
      isHeading ? (
        <AppText key={index} variant="title" role="heading" style={index > 0 && styles.heading}>
          {text}
        </AppText>
      ) : (
        <AppText key={index} variant="bodyLarge" color={colors.textOnTint} selectable>
          {text}
        </AppText>
      ),
    )}
  </View>
);

const styles = StyleSheet.create({
  blocks: { gap: spacing.sm },
  heading: { marginTop: spacing.md },
});

export default TermsText;
