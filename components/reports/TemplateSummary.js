import { StyleSheet, View } from 'react-native';

import useLayoutSpace from '../../hooks/useLayoutSpace';
import i18n from '../../locales';
import { colors, spacing } from '../../theme';
import AppText from '../AppText';
import TemplateThumbnail from './TemplateThumbnail';

const THUMBNAIL_WIDTH = 56;

/** "Logo, 8 fields" */
export const describeTemplate = ({ hasLogo, fields }) =>
  i18n.t(hasLogo ? 'reports:templates.withLogo' : 'reports:templates.withoutLogo', {
    count: fields.length,
  });

/** A template's name, beside its cover where both fit. `children` follow the description. */
const TemplateSummary = ({ template, coverPhoto, children }) => {
  const { isVeryNarrow } = useLayoutSpace();

  return (
    <View style={styles.row}>
      {!isVeryNarrow && (
        <TemplateThumbnail template={template} coverPhoto={coverPhoto} width={THUMBNAIL_WIDTH} />
      )}
      <View style={styles.texts}>
        <AppText variant="title">{template.name}</AppText>
        <AppText color={colors.textSecondary}>{describeTemplate(template)}</AppText>
        {children}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: 2 },
});

export default TemplateSummary;
