import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import useEvidenceSummary from '../../hooks/useEvidenceSummary';
import { colors } from '../../theme';
import AppText from '../AppText';
import EvidenceCard from '../events/EvidenceCard';
import Icon from '../Icon';

/** The record under `pin`. The pin's own fields show until its photo and details have loaded. */
const PinCard = ({ pin, style }) => {
  const { t } = useTranslation('map');
  const summary = useEvidenceSummary(pin.id);

  return (
    <EvidenceCard
      evidence={summary ?? pin}
      style={style}
      trailing={
        <View style={styles.link}>
          <AppText variant="label" color={colors.primary}>
            {t('open')}
          </AppText>
          <Icon name="chevron-forward" size={16} color={colors.primary} />
        </View>
      }
    />
  );
};

const styles = StyleSheet.create({
  link: { flexDirection: 'row', alignItems: 'center' },
});

export default PinCard;
