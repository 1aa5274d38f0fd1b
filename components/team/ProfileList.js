import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../theme';
import AppText from '../AppText';
import Badge from '../Badge';
import Card from '../Card';
import Icon from '../Icon';
import { summarizePermissions } from './teamText';

const ProfileList = ({ profiles }) => {
  const { t } = useTranslation('team');
  const navigation = useNavigation();

  return (
    <View style={styles.list}>
      <AppText color={colors.textSecondary}>{t('profile.introduction')}</AppText>
      {profiles.map((profile) => (
        <Card
          key={profile.id}
          style={styles.card}
          onPress={() => navigation.navigate('ProfileForm', { profile })}
        >
          <View style={styles.texts}>
            <View style={styles.heading}>
              <AppText variant="title" style={styles.name}>
                {profile.name}
              </AppText>
              <Badge
                icon="people-outline"
                tone={profile.memberCount > 0 ? 'primary' : 'neutral'}
                label={t('profile.memberCount', { count: profile.memberCount })}
              />
            </View>
            <AppText color={colors.textSecondary}>
              {summarizePermissions(profile.permissions)}
            </AppText>
          </View>
          <Icon name="chevron-forward" size={18} color={colors.textSecondary} />
        </Card>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.lg },
  texts: { flex: 1, gap: spacing.xs },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  name: { flexShrink: 1 },
});

export default ProfileList;
