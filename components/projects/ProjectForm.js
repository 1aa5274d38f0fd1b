import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import useRecordForm from '../../hooks/useRecordForm';
import useSession from '../../hooks/useSession';
import useWorkspace from '../../hooks/useWorkspace';
import { showToast } from '../../utils/toast';
import TextField from '../TextField';
import MemberField from './MemberField';
import RecordForm from './RecordForm';

/** Edits `project`, or creates one when it is null. */
const ProjectForm = ({ project }) => {
  const { t } = useTranslation('projects');
  const navigation = useNavigation();
  const { user, orgId } = useSession();
  const { projects } = useWorkspace();
  const clientInputRef = useRef(null);
  const descriptionInputRef = useRef(null);

  const form = useRecordForm({
    record: project,
    initialValues: {
      name: project?.name ?? '',
      client: project?.client ?? '',
      description: project?.description ?? '',
      memberIds: project?.memberIds ?? [user.id],
    },
    create: (values) => projects.createProject(orgId, values),
    update: (values, baseVersion) => projects.updateProject(project.id, values, baseVersion),
    onCreated: (projectId) => navigation.replace('ProjectDetail', { projectId }),
    onUpdated: () => {
      showToast(t('form.saved'));
      navigation.goBack();
    },
  });

  return (
    <RecordForm
      form={form}
      title={t(project ? 'form.editTitle' : 'form.createTitle')}
      submitLabel={t(project ? 'common:actions.save' : 'form.create')}
    >
      <TextField
        label={t('common:fields.name')}
        autoFocus={!project}
        autoCapitalize="words"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => clientInputRef.current.focus()}
        {...form.getTextFieldProps('name')}
      />
      <TextField
        ref={clientInputRef}
        isOptional
        label={t('common:fields.client')}
        autoCapitalize="words"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => descriptionInputRef.current.focus()}
        {...form.getTextFieldProps('client')}
      />
      <TextField
        ref={descriptionInputRef}
        isOptional
        multiline
        label={t('common:fields.description')}
        {...form.getTextFieldProps('description')}
      />
      <MemberField
        label={t('common:fields.memberIds')}
        placeholder={t('form.chooseMembers')}
        hint={t('form.membersHint')}
        emptyMessage={t('form.noMembers')}
        userIds={form.values.memberIds}
        error={form.fieldErrors.memberIds}
        onChange={(memberIds) => form.setValue('memberIds', memberIds)}
      />
    </RecordForm>
  );
};

export default ProjectForm;
