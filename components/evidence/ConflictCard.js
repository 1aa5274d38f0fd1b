import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../theme';
import Banner from '../Banner';
import Button from '../Button';
import ButtonRow from '../ButtonRow';

/** A conflict's comparison (`children`) and its two remedies. `onUseLocal` is null unless allowed. */
const ConflictCard = ({ message, onKeepCurrent, onUseLocal, children }) => {
  const { t } = useTranslation('evidence');

  return (
    <View style={styles.panel}>
      <Banner
        tone="warning"
        icon="git-compare-outline"
        title={t('conflict.title')}
        message={message}
        style={styles.banner}
      />
      <View style={styles.body}>
        {children}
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

export default ConflictCard;
