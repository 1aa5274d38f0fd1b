import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { MAX_EMAILS_PER_INVITE } from '../../utils/limits';
import Badge from '../Badge';
import Button from '../Button';
import Field from '../Field';

const COLLAPSED_ENTRY_COUNT = 3;

const EntryGroup = ({ labelKey, entries, ...badgeProps }) => {
  const { t } = useTranslation('team');
  const [isExpanded, setIsExpanded] = useState(false);

  if (entries.length === 0) return null;

  const visibleCount = isExpanded ? MAX_EMAILS_PER_INVITE : COLLAPSED_ENTRY_COUNT;
  return (
    <Field label={t(labelKey, { count: entries.length })}>
      <View style={styles.entries}>
        {entries.slice(0, visibleCount).map((entry) => (
          <Badge key={entry} label={entry} {...badgeProps} />
        ))}
      </View>
      {entries.length > COLLAPSED_ENTRY_COUNT && (
        <Button
          isCompact
          variant="text"
          label={t(isExpanded ? 'invite.showFewer' : 'invite.showMore')}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </Field>
  );
};

/** Shows how the pasted text was read, and which addresses the server refused. */
const RecipientSummary = ({ newEmails, memberEmails, limitedEmails, invalidEntries }) => (
  <>
    <EntryGroup
      labelKey="invite.invalid"
      entries={invalidEntries}
      tone="danger"
      icon="alert-circle"
    />
    <EntryGroup
      labelKey="invite.limited"
      entries={limitedEmails}
      tone="danger"
      icon="time-outline"
    />
    <EntryGroup
      labelKey="invite.recipients"
      entries={newEmails.filter((email) => !limitedEmails.includes(email))}
      tone="primary"
    />
    <EntryGroup labelKey="invite.existing" entries={memberEmails} icon="checkmark" />
  </>
);

const styles = StyleSheet.create({
  entries: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});

export default RecipientSummary;
