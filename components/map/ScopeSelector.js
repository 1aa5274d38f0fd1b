import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing } from '../../theme';
import { formatDateRange } from '../../utils/formatDate';
import AppText from '../AppText';
import Card from '../Card';
import Icon from '../Icon';
import PickerSheet from '../PickerSheet';

/** Chooses the project, or one of the current project's events, that the Map tab shows. */
const ScopeSelector = ({ projects, project, events, event, onChange }) => {
  const { t } = useTranslation('map');
  const insets = useSafeAreaInsets();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  const createProjectOption = ({ id, name }) => ({
    value: id,
    label: name,
    description: t('allEvents'),
    icon: 'folder-outline',
  });
  const createEventOption = ({ id, title, startDate, endDate }) => ({
    value: id,
    label: title,
    description: formatDateRange(startDate, endDate),
    left: <Icon name="return-down-forward" color={colors.outline} style={styles.eventIcon} />,
  });
  const options = [
    createProjectOption(project),
    ...events.map(createEventOption),
    ...projects.filter(({ id }) => id !== project.id).map(createProjectOption),
  ];

  const handleChange = (selectedId) =>
    onChange(
      events.some(({ id }) => id === selectedId)
        ? { projectId: project.id, eventId: selectedId }
        : { projectId: selectedId },
    );

  return (
    <>
      <Card
        accessibilityHint={t('chooseScope')}
        onPress={() => setIsSheetVisible(true)}
        style={[styles.card, { marginTop: insets.top + spacing.md }]}
      >
        <View style={styles.texts}>
          <AppText variant="title" numberOfLines={1}>
            {project.name}
          </AppText>
          <AppText variant="meta" color={colors.textSecondary} numberOfLines={1}>
            {event?.title ?? t('allEvents')}
          </AppText>
        </View>
        <Icon name="chevron-down" color={colors.textSecondary} />
      </Card>
      <PickerSheet
        isVisible={isSheetVisible}
        title={t('chooseScope')}
        options={options}
        value={event?.id ?? project.id}
        onChange={handleChange}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
};

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: spacing.gutter,
    paddingHorizontal: spacing.lg,
  },
  texts: { flex: 1 },
  eventIcon: { marginHorizontal: spacing.sm },
});

export default ScopeSelector;
