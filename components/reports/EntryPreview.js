import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../theme';
import { PreviewLine, PreviewLogo, PreviewPage, PreviewPhoto, PreviewText } from './previewParts';

/** A miniature of a report's inner page: header, the template's fields in order, and footer. */
const EntryPreview = ({ template, logoUri, width }) => {
  const { t } = useTranslation('reports');
  const { primaryColor, headerText, footerText, fields } = template;

  const renderField = (name) =>
    name === 'photos' ? (
      <View key={name} style={styles.row}>
        <PreviewPhoto style={styles.photo} />
        <PreviewPhoto style={styles.photo} />
      </View>
    ) : (
      <View key={name} style={styles.row}>
        <PreviewText variant="metaStrong" color={colors.text}>
          {t(`fields.${name}`)}
        </PreviewText>
        <View style={styles.flexible}>
          <PreviewLine width="100%" color={name === 'title' ? primaryColor : undefined} />
        </View>
      </View>
    );

  return (
    <PreviewPage width={width}>
      <View style={[styles.row, styles.header, { borderBottomColor: primaryColor }]}>
        {logoUri ? <PreviewLogo uri={logoUri} height={16} /> : null}
        <PreviewText align="right" style={styles.flexible}>
          {headerText}
        </PreviewText>
      </View>
      <View style={styles.fields}>{fields.map(renderField)}</View>
      <PreviewText>{footerText}</PreviewText>
    </PreviewPage>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  header: { height: spacing.xl, borderBottomWidth: 2 },
  fields: { flex: 1, gap: spacing.xs },
  flexible: { flex: 1 },
  photo: { flex: 1, height: 48 },
});

export default EntryPreview;
