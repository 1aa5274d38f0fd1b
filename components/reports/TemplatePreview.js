import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../theme';
import CoverPreview from './CoverPreview';
import EntryPreview from './EntryPreview';

const PAGE_WIDTH = 124;

/** The cover and an inner page, drawn from the unsaved values of the template form. */
const TemplatePreview = ({ template, logoUri }) => {
  const { t } = useTranslation('reports');

  return (
    <View accessible role="img" aria-label={t('templateForm.preview')} style={styles.panel}>
      <CoverPreview template={template} logoUri={logoUri} width={PAGE_WIDTH} />
      <EntryPreview template={template} logoUri={logoUri} width={PAGE_WIDTH} />
    </View>
  );
};

const styles = StyleSheet.create({
  panel: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    backgroundColor: colors.fill,
  },
});

export default TemplatePreview;
