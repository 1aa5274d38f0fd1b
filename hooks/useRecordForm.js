import { useState } from 'react';

import { MAX_LENGTHS } from '../utils/limits';
import { showErrorToast } from '../utils/toast';
import useAsyncAction from './useAsyncAction';
import useDiscardGuard from './useDiscardGuard';

/**
 * The state of a project or event form. `record` is null when creating.
 * Submitting calls `create(values)` then `onCreated(id)`, or `update(values, baseVersion)` then
 * `onUpdated()`.
 */
const useRecordForm = ({ record, initialValues, create, update, onCreated, onUpdated }) => {
  // Frozen at mount: a server change that arrives during editing must cause a conflict.
  const [base] = useState({ values: initialValues, version: record?.version });
  const [values, setValues] = useState(initialValues);
  const hasChanges = JSON.stringify(values) !== JSON.stringify(base.values);
  const guard = useDiscardGuard(hasChanges);

  const createRecord = async () => {
    const id = await create(values);
    guard.allowRemoval();
    onCreated(id);
  };

  const updateRecord = async () => {
    if (hasChanges) await update(values, base.version);
    guard.allowRemoval();
    onUpdated();
  };

  const action = useAsyncAction(record ? updateRecord : createRecord, {
    onError: (error) => !error.fields && showErrorToast(error),
  });

  const setValue = (fieldName, value) => {
    setValues((currentValues) => ({ ...currentValues, [fieldName]: value }));
    // An error can be corrected in another field: endDate by changing startDate.
    action.reset();
  };

  return {
    values,
    setValue,
    fieldErrors: action.fieldErrors,
    getTextFieldProps: (fieldName) => ({
      value: values[fieldName],
      error: action.fieldErrors[fieldName],
      characterLimit: MAX_LENGTHS[fieldName],
      onChangeText: (text) => setValue(fieldName, text),
    }),
    submit: () => action.run(),
    isSaving: action.isRunning,
    discardSheetProps: guard.sheetProps,
  };
};

export default useRecordForm;
