import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import usePermissions from '../../hooks/usePermissions';
import useStatusChange from '../../hooks/useStatusChange';
import useWorkspace from '../../hooks/useWorkspace';
import MoreButton from '../MoreButton';

const ProjectMenu = ({ project }) => {
  const { t } = useTranslation('projects');
  const navigation = useNavigation();
  const { projects } = useWorkspace();
  const { isAllowed } = usePermissions();
  const changeStatus = useStatusChange((changes) => projects.updateProject(project.id, changes));

  if (!isAllowed('project.edit', { project })) return null;

  const editAction = {
    icon: 'create-outline',
    label: t('detail.edit'),
    onPress: () => navigation.navigate('ProjectForm', { projectId: project.id }),
  };
  const archiveAction = {
    icon: 'archive-outline',
    label: t('detail.archive'),
    confirmation: {
      title: t('detail.archiveTitle'),
      message: t('detail.archiveMessage'),
      confirmLabel: t('detail.archiveConfirm'),
    },
    onPress: () => changeStatus('archived', t('detail.archived')),
  };
  const restoreAction = {
    icon: 'arrow-undo-outline',
    label: t('detail.restore'),
    onPress: () => changeStatus('active', t('detail.restored')),
  };

  return (
    <MoreButton
      title={project.name}
      actions={[editAction, project.status === 'active' ? archiveAction : restoreAction]}
    />
  );
};

export default ProjectMenu;
