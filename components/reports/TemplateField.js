import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { colors, spacing } from '../../theme';
import AppText from '../AppText';
import Card from '../Card';
import Field from '../Field';
import PickerSheet from '../PickerSheet';
import TemplateSummary, { describeTemplate } from './TemplateSummary';
import TemplateThumbnail from './TemplateThumbnail';

const OPTION_THUMBNAIL_WIDTH = 36;

/** `template` is undefined until `templates` load; the server then applies its default. */
const TemplateField = ({ templates, template, coverPhoto, onChange }) => {
  const { t } = useTranslation('reports');
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const hasChoice = templates.length > 1;

  const options = templates.map((option) => ({
    value: option.id,
    label: option.name,
    description: describeTemplate(option),
    left: <TemplateThumbnail template={option} width={OPTION_THUMBNAIL_WIDTH} />,
  }));

  return (
    <Field label={t('export.template')}>
      <Card style={styles.card} onPress={hasChoice ? () => setIsSheetVisible(true) : undefined}>
        {template ? (
          <TemplateSummary template={template} coverPhoto={coverPhoto} />
        ) : (
          <AppText color={colors.textSecondary}>{t('export.defaultTemplate')}</AppText>
        )}
        {hasChoice && (
          <AppText variant="label" color={colors.primary} maxFontSizeMultiplier={1.3}>
            {t('change')}
          </AppText>
        )}
      </Card>
      <PickerSheet
        isVisible={isSheetVisible}
        title={t('export.template')}
        options={options}
        value={template?.id}
        onChange={onChange}
        onClose={() => setIsSheetVisible(false)}
      />
    </Field>
  );
};

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});

export default TemplateField;
