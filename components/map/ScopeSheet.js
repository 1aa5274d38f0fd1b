import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { colors, spacing } from '../../theme';
import { formatDateRange } from '../../utils/formatDate';
import Icon from '../Icon';
import PickerSheet from '../PickerSheet';

/** Chooses the project, or one of the current project's events, that the Map tab shows. */
const ScopeSheet = ({ projects, project, events, event, onChange, ...sheetProps }) => {
  const { t } = useTranslation('map');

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
    <PickerSheet
      title={t('chooseScope')}
      options={options}
      value={event?.id ?? project.id}
      onChange={handleChange}
      {...sheetProps}
    />
  );
};

const styles = StyleSheet.create({
  eventIcon: { marginHorizontal: spacing.sm },
});

export default ScopeSheet;
