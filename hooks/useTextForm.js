import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import useAsyncAction from './useAsyncAction';

const FIELD_NAMES_BY_ERROR_CODE = {
  invalid_code: 'code',
  invalid_invite: 'code',
  wrong_password: 'currentPassword',
};

const mapRules = (rules, getValue) =>
  Object.fromEntries(Object.entries(rules).map(([name, rule]) => [name, getValue(name, rule)]));

/**
 * A form of text fields that is submitted to the server. An error appears beside its field, or as
 * `errorText` when it belongs to none.
 *
 * @param {object} options
 * @param {Record<string, import('../utils/fieldRules').FieldRule>} options.rules By field name.
 * @param {Record<string, string>} [options.initialTexts]
 * @param {(values: Record<string, string>) => Promise<unknown>} options.onSubmit
 */
const useTextForm = ({ rules, initialTexts = {}, onSubmit }) => {
  const { t } = useTranslation();
  const [editedTexts, setEditedTexts] = useState({});
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [validatedNames, setValidatedNames] = useState([]);
  const submission = useAsyncAction(async (values) => {
    await onSubmit(values);
    setIsSubmitted(true);
  });

  const texts = mapRules(rules, (name) => editedTexts[name] ?? initialTexts[name] ?? '');
  const values = mapRules(rules, (name, rule) => rule.normalize?.(texts[name]) ?? texts[name]);
  const errorKeys = mapRules(rules, (name, rule) => rule.validate(values[name]));
  const serverErrors = mapRules(rules, (name) =>
    FIELD_NAMES_BY_ERROR_CODE[submission.error?.code] === name
      ? submission.errorText
      : submission.fieldErrors[name],
  );

  /** Shows the errors of the named fields, and returns whether they have none. */
  const validateFields = (names) => {
    submission.reset();
    setValidatedNames(names);
    return names.every((name) => errorKeys[name] === null);
  };

  /** Returns the props of the TextField for `name`. */
  const getFieldProps = (name) => ({
    value: texts[name],
    error:
      validatedNames.includes(name) && errorKeys[name] ? t(errorKeys[name]) : serverErrors[name],
    onChangeText: (text) => {
      submission.reset();
      setEditedTexts((previousTexts) => ({ ...previousTexts, [name]: text }));
    },
  });

  return {
    texts,
    values,
    getFieldProps,
    validateFields,
    submit: () => validateFields(Object.keys(rules)) && submission.run(values),
    hasChanges: Object.keys(rules).some((name) => texts[name] !== (initialTexts[name] ?? '')),
    isSubmitted,
    isSubmitting: submission.isRunning,
    errorText: Object.values(serverErrors).some(Boolean) ? null : submission.errorText,
  };
};

export default useTextForm;
