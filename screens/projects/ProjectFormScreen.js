import { useTranslation } from 'react-i18next';

import PendingScreen from '../../components/PendingScreen';
import ProjectForm from '../../components/projects/ProjectForm';
import useProject from '../../hooks/useProject';

const ProjectFormScreen = ({ route }) => {
  const projectId = route.params?.projectId;
  const { t } = useTranslation('projects');
  const query = useProject(projectId);

  if (projectId && !query.data) {
    return (
      <PendingScreen
        isForm
        query={query}
        title={t('form.editTitle')}
        missingTitle={t('detail.unavailable')}
      />
    );
  }

  return <ProjectForm project={query.data ?? null} />;
};

export default ProjectFormScreen;
