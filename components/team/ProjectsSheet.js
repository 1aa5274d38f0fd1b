import { useTranslation } from 'react-i18next';

import Button from '../Button';
import MultiPickerSheet from '../MultiPickerSheet';

/** A MultiPickerSheet of `projects` that can also select all of them. */
const ProjectsSheet = ({ projects, values, onChange, ...sheetProps }) => {
  const { t } = useTranslation('team');
  const isEverySelected = projects.every(({ id }) => values.includes(id));

  const selectAllButton = (
    <Button
      isCompact
      variant="text"
      label={t(isEverySelected ? 'projects.selectNone' : 'projects.selectAll')}
      onPress={() => onChange(isEverySelected ? [] : projects.map(({ id }) => id))}
    />
  );

  return (
    <MultiPickerSheet
      title={t('projects.label')}
      right={projects.length > 1 ? selectAllButton : undefined}
      options={projects.map(({ id, name, client }) => ({
        value: id,
        label: name,
        description: client,
      }))}
      values={values}
      emptyMessage={t('projects.empty')}
      onChange={onChange}
      {...sheetProps}
    />
  );
};

export default ProjectsSheet;
