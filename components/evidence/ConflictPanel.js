import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../theme';
import { listFieldChanges } from '../../utils/evidenceText';
import Banner from '../Banner';
import Button from '../Button';
import ButtonRow from '../ButtonRow';
import FieldChanges from './FieldChanges';

/** The server's version beside the user's rejected edit. `onUseLocal` is null unless allowed. */
const ConflictPanel = ({ evidence, onKeepCurrent, onUseLocal }) => {
  const { t } = useTranslation('evidence');
  const { changedFields, localData } = evidence.conflict;

  return (
    <View style={styles.panel}>
      <Banner
        tone="warning"
        icon="git-compare-outline"
        title={t('conflict.title')}
        message={t('conflict.message')}
        style={styles.banner}
      />
      <View style={styles.body}>
        <FieldChanges
          isConflict
          changes={listFieldChanges(changedFields, evidence, localData)}
          beforeLabel={t('conflict.current')}
          afterLabel={t('conflict.mine')}
        />
        <ButtonRow>
          <Button
            isCompact
            variant="secondary"
            label={t('conflict.keepCurrent')}
            onPress={onKeepCurrent}
          />
          {onUseLocal && <Button isCompact label={t('conflict.useMine')} onPress={onUseLocal} />}
        </ButtonRow>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  panel: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.card,
  },
  banner: { borderRadius: 0 },
  body: { gap: spacing.md, padding: spacing.md },
});

export default ConflictPanel;
