import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import useMemberProjects from '../../hooks/useMemberProjects';
import usePermissions from '../../hooks/usePermissions';
import Row from '../Row';
import ProjectsSheet from './ProjectsSheet';
import { formatProjectNames } from './teamText';

/** The projects of a member or invite. A user with `project.manage` can change a member's. */
const MemberProjectsRow = ({ member }) => {
  const { t } = useTranslation('team');
  const { isAllowed } = usePermissions();
  const { projects, isLoading, projectIds, assignment } = useMemberProjects(member);
  const [selectedIds, setSelectedIds] = useState(null);

  const isEditable = !isLoading && member.status === 'active' && isAllowed('project.edit');
  const canViewAllProjects = member.profile?.permissions.includes('project.manage');

  const closeSheet = () => {
    setSelectedIds(null);
    assignment.run(selectedIds);
  };

  return (
    <>
      <Row
        icon="folder-outline"
        label={t('projects.label')}
        description={
          canViewAllProjects
            ? t('projects.all')
            : formatProjectNames(projects, projectIds) ||
              t(isLoading ? 'common:states.loading' : 'projects.none')
        }
        onPress={isEditable ? () => setSelectedIds(projectIds) : undefined}
      />
      {selectedIds && (
        <ProjectsSheet
          isVisible
          projects={projects}
          values={selectedIds}
          onChange={setSelectedIds}
          onClose={closeSheet}
        />
      )}
    </>
  );
};

export default MemberProjectsRow;
