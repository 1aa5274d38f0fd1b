import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../theme';
import { formatCalendarDate } from '../../utils/formatDate';
import { selectTermsText } from '../../utils/termsTranslation';
import AppText from '../AppText';
import Badge from '../Badge';
import Card from '../Card';
import TermsText from './TermsText';

/** A scrolling terms version with its number and any date. `header` scrolls above it. */
const TermsDocument = ({ terms, header }) => {
  const { t } = useTranslation('account');

  return (
    <ScrollView contentContainerStyle={styles.content}>
      {header}
      <Card style={styles.card}>
        <View style={styles.version}>
          <Badge tone="primary" label={t('terms.version', { version: terms.version })} />
          {terms.publishedAt && (
            <AppText variant="meta" color={colors.textSecondary}>
              {t('terms.published', { date: formatCalendarDate(terms.publishedAt) })}
            </AppText>
          )}
        </View>
        <TermsText body={selectTermsText(terms).body} />
      </Card>
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  content: { gap: spacing.lg, padding: spacing.gutter },
  card: { gap: spacing.lg, padding: spacing.lg },
  version: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
});

export default TermsDocument;
