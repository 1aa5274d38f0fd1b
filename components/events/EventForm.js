import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import useRecordForm from '../../hooks/useRecordForm';
import useWorkspace from '../../hooks/useWorkspace';
import { getCurrentDate } from '../../utils/formatDate';
import { showToast } from '../../utils/toast';
import DateField from '../DateField';
import MemberField from '../projects/MemberField';
import RecordForm from '../projects/RecordForm';
import TextField from '../TextField';

/** Edits `event`, or creates one in `project` when it is null. */
const EventForm = ({ project, event }) => {
  const { t } = useTranslation('events');
  const navigation = useNavigation();
  const { events } = useWorkspace();
  const siteNameInputRef = useRef(null);

  const form = useRecordForm({
    record: event,
    initialValues: {
      title: event?.title ?? '',
      siteName: event?.siteName ?? '',
      startDate: event?.startDate ?? getCurrentDate(),
      endDate: event?.endDate ?? null,
      assigneeIds: event?.assigneeIds ?? [],
    },
    create: (values) => events.createEvent(project.id, values),
    update: (values, baseVersion) => events.updateEvent(event.id, values, baseVersion),
    onCreated: (eventId) => navigation.replace('EventDetail', { eventId }),
    onUpdated: () => {
      showToast(t('form.saved'));
      navigation.goBack();
    },
  });
  const { values, fieldErrors, setValue } = form;

  return (
    <RecordForm
      form={form}
      title={t(event ? 'form.editTitle' : 'form.createTitle')}
      submitLabel={t(event ? 'common:actions.save' : 'form.create')}
    >
      <TextField
        label={t('common:fields.title')}
        autoFocus={!event}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => siteNameInputRef.current.focus()}
        {...form.getTextFieldProps('title')}
      />
      <TextField
        ref={siteNameInputRef}
        isOptional
        label={t('common:fields.siteName')}
        returnKeyType="done"
        {...form.getTextFieldProps('siteName')}
      />
      <DateField
        label={t('common:fields.startDate')}
        value={values.startDate}
        error={fieldErrors.startDate}
        onChange={(date) => setValue('startDate', date)}
      />
      <DateField
        isOptional
        isClearable
        label={t('common:fields.endDate')}
        value={values.endDate}
        minimumDate={values.startDate}
        error={fieldErrors.endDate && t('form.endBeforeStart')}
        onChange={(date) => setValue('endDate', date)}
      />
      <MemberField
        isOptional
        label={t('common:fields.assigneeIds')}
        placeholder={t('form.chooseAssignees')}
        hint={t('form.assigneesHint')}
        emptyMessage={t('form.noAssignees')}
        userIds={values.assigneeIds}
        candidateIds={project.memberIds}
        error={fieldErrors.assigneeIds}
        onChange={(assigneeIds) => setValue('assigneeIds', assigneeIds)}
      />
    </RecordForm>
  );
};

export default EventForm;
