import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { MAX_LENGTHS } from '../../utils/limits';
import { countCharacters } from '../../utils/text';
import Button from '../Button';
import TextField from '../TextField';
import CategoryField from './CategoryField';
import DictationButton from './DictationButton';
import SeverityField from './SeverityField';
import SuggestionSheet from './SuggestionSheet';

const MIN_SUGGESTION_CHARACTER_COUNT = 10;

/** The editor's inputs. The microphone is shown in `dictationFieldName`, which it appends to. */
const EvidenceFields = ({
  fields,
  getFields,
  categories,
  dictation,
  languageTag,
  dictationFieldName,
  onDictationFieldChange,
  onChange,
}) => {
  const { t } = useTranslation('evidence');
  const descriptionRef = useRef(null);
  const [textToImprove, setTextToImprove] = useState(null);
  const [tooShortText, setTooShortText] = useState(null);

  // Starting dictation hides the keyboard, so the microphone stays in its field while in use.
  useEffect(() => {
    if (dictation.isActive) return undefined;
    const subscription = Keyboard.addListener('keyboardDidHide', () =>
      onDictationFieldChange('description'),
    );
    return () => subscription.remove();
  }, [dictation.isActive, onDictationFieldChange]);

  // On iOS an utterance can span the whole session; it belongs to the field in which it began.
  const handleFocus = (fieldName) => {
    if (fieldName !== dictationFieldName) dictation.finishListening();
    onDictationFieldChange(fieldName);
  };

  const handleChoice = (changes) => {
    Keyboard.dismiss();
    if (!dictation.isActive) onDictationFieldChange('description');
    onChange(changes);
  };

  const handleImprove = () => {
    dictation.finishListening();
    const { description } = getFields();
    const characterCount = countCharacters(description.trim());
    if (characterCount < MIN_SUGGESTION_CHARACTER_COUNT) {
      setTooShortText(description);
      descriptionRef.current.focus();
    } else if (characterCount <= MAX_LENGTHS.description) {
      setTextToImprove(description);
    }
  };

  const handleAcceptSuggestion = (suggestion) => {
    onChange({
      description: suggestion,
      aiImproved: true,
      aiOriginalText: fields.aiOriginalText ?? textToImprove,
    });
    setTextToImprove(null);
  };

  const getTextFieldProps = (fieldName) => {
    const excessCount = countCharacters(fields[fieldName].trim()) - MAX_LENGTHS[fieldName];
    return {
      label: t(`fields.${fieldName}`),
      placeholder: t(`editor.${fieldName}Placeholder`),
      value: fields[fieldName],
      characterLimit: MAX_LENGTHS[fieldName],
      error: excessCount > 0 ? t('editor.overLimit', { count: excessCount }) : undefined,
      onFocus: () => handleFocus(fieldName),
      onChangeText: (text) => onChange({ [fieldName]: text }),
    };
  };

  const isDictatingTitle = dictationFieldName === 'title';

  return (
    <>
      <TextField
        {...getTextFieldProps('title')}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => descriptionRef.current.focus()}
        right={isDictatingTitle && <DictationButton isCompact dictation={dictation} />}
      />
      <CategoryField
        categories={categories}
        value={fields.category}
        onChange={(category) => handleChoice({ category })}
      />
      <SeverityField value={fields.severity} onChange={(severity) => handleChoice({ severity })} />
      <TextField
        {...getTextFieldProps('description')}
        ref={descriptionRef}
        multiline
        hint={
          tooShortText === fields.description
            ? t('suggestion.tooShort', { count: MIN_SUGGESTION_CHARACTER_COUNT })
            : undefined
        }
        inputStyle={styles.description}
        accessory={
          <>
            <Button
              isCompact
              variant="tonal"
              icon="sparkles"
              label={t('suggestion.improve')}
              onPress={handleImprove}
            />
            {!isDictatingTitle && <DictationButton dictation={dictation} />}
          </>
        }
      />
      {textToImprove !== null && (
        <SuggestionSheet
          text={textToImprove}
          languageTag={languageTag}
          onAccept={handleAcceptSuggestion}
          onClose={() => setTextToImprove(null)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  description: { minHeight: 90, maxHeight: 220 },
});

export default EvidenceFields;
