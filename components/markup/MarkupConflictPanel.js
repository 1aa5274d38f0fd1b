import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import useEvidenceActions from '../../hooks/useEvidenceActions';
import usePhotoUri from '../../hooks/usePhotoUri';
import { colors, radii, spacing } from '../../theme';
import { joinDetails } from '../../utils/formatList';
import AppText from '../AppText';
import ConflictCard from '../evidence/ConflictCard';
import MarkedUpImage from './MarkedUpImage';

/** The server's copy of a photo beside the user's rejected one. */
const MarkupConflictPanel = ({ conflict: { current, local }, canEdit }) => {
  const { t } = useTranslation('evidence');
  const uri = usePhotoUri(current, 'original');
  const actions = useEvidenceActions(current.id);

  const renderVersion = (label, photo) => (
    <View accessible style={styles.version}>
      <AppText variant="metaStrong" color={colors.textOnTint}>
        {label}
      </AppText>
      <MarkedUpImage photo={photo} uri={uri} strokeScale={1.5} style={styles.photo} />
      <AppText variant="meta" color={colors.textSecondary}>
        {photo.deleted
          ? t('markup:photoRemoved')
          : joinDetails([t('values.shapeCount', { count: photo.markup.length }), photo.caption])}
      </AppText>
    </View>
  );

  return (
    <ConflictCard
      message={t('markup:conflictMessage')}
      onKeepCurrent={actions.dismissConflict}
      onUseLocal={canEdit ? actions.applyLocalVersion : null}
    >
      <View style={styles.versions}>
        {renderVersion(t('conflict.current'), current)}
        {renderVersion(t('conflict.mine'), local)}
      </View>
    </ConflictCard>
  );
};

const styles = StyleSheet.create({
  versions: { flexDirection: 'row', gap: spacing.md },
  version: { flex: 1, gap: spacing.xs },
  photo: { aspectRatio: 4 / 3, borderRadius: radii.input, backgroundColor: colors.darkFill },
});

export default MarkupConflictPanel;
