import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_SHAPE_TEXT_LENGTH } from '../../utils/limits';
import { cleanLine } from '../../utils/text';
import BottomSheet from '../BottomSheet';
import Button from '../Button';
import TextField from '../TextField';

/** Asks for a shape's text. `initialText` is null for a new shape. Only Cancel discards typed text. */
const MarkupTextSheet = ({ initialText, onSubmit, onCancel }) => {
  const { t } = useTranslation('markup');
  const inputRef = useRef(null);
  const [text, setText] = useState(initialText ?? '');

  const handleDone = () => (cleanLine(text) ? onSubmit(cleanLine(text)) : onCancel());

  return (
    <BottomSheet
      isVisible
      title={t(initialText ? 'editText' : 'addText')}
      right={false}
      onShow={() => inputRef.current?.focus()}
      onClose={handleDone}
      actions={
        <>
          <Button variant="secondary" label={t('common:actions.cancel')} onPress={onCancel} />
          <Button label={t('common:actions.done')} onPress={handleDone} />
        </>
      }
    >
      <TextField
        ref={inputRef}
        label={t('textLabel')}
        placeholder={t('textPlaceholder')}
        value={text}
        characterLimit={MAX_SHAPE_TEXT_LENGTH}
        maxLength={MAX_SHAPE_TEXT_LENGTH}
        returnKeyType="done"
        onChangeText={setText}
        onSubmitEditing={handleDone}
      />
    </BottomSheet>
  );
};

export default MarkupTextSheet;
