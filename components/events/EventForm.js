import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import useRecordForm from '../../hooks/useRecordForm';
import useWorkspace from '../../hooks/useWorkspace';
import { getCurrentDate } from '../../utils/formatDate';
import { MAX_LENGTHS } from '../../utils/limits';
import { truncateText } from '../../utils/text';
import { showToast } from '../../utils/toast';
import Banner from '../Banner';
import DateField from '../DateField';
import MemberField from '../projects/MemberField';
import RecordForm from '../projects/RecordForm';
import TextField from '../TextField';

const createFollowUpTitle = (t, { event, followUpSummary: { earlierEvents } }) => {
  const { title } = earlierEvents.at(-1) ?? event;
  const number = earlierEvents.length + 1;
  const key = number === 1 ? 'findings:followUp.firstTitle' : 'findings:followUp.numberedTitle';
  return truncateText(t(key, { title, number }), MAX_LENGTHS.title);
};

/**
 * Edits `event`, or creates one in `project` when it is null. `previous` is the overview (see
 * useEventOverview) of the event that a new one follows up, or null.
 */
const EventForm = ({ title, project, event, previous }) => {
  const { t } = useTranslation('events');
  const navigation = useNavigation();
  const { events } = useWorkspace();
  const siteNameInputRef = useRef(null);

  const source = event ?? previous?.event;

  const form = useRecordForm({
    record: event,
    initialValues: {
      title: previous ? createFollowUpTitle(t, previous) : (event?.title ?? ''),
      siteName: source?.siteName ?? '',
      startDate: event?.startDate ?? getCurrentDate(),
      endDate: event?.endDate ?? null,
      assigneeIds: source?.assigneeIds ?? [],
    },
    create: (values) =>
      events.createEvent(project.id, { ...values, previousEventId: previous?.event.id }),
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
      title={title}
      submitLabel={previous ? title : t(event ? 'common:actions.save' : 'form.create')}
    >
      {previous && (
        <Banner
          tone="primary"
          icon="flag"
          title={t('findings:followUp.stillOpen', { count: previous.followUpSummary.openCount })}
          message={t('findings:followUp.formMessage', { title: previous.event.title })}
        />
      )}
      <TextField
        label={t('common:fields.title')}
        autoFocus={!source}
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
