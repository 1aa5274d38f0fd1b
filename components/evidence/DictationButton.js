import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { colors, sizes } from '../../theme';
import IconButton from '../IconButton';

/** Starts and stops `dictation` (see useDictation). `isCompact` fits a single-line field. */
const DictationButton = ({ dictation, isCompact = false }) => {
  const { t } = useTranslation('evidence');
  const { isListening, toggleListening } = dictation;
  const compactProps = { color: isListening ? colors.danger : colors.primary };
  const filledProps = {
    variant: 'primary',
    size: sizes.mainAction,
    style: isListening && styles.listening,
  };

  return (
    <IconButton
      icon={isListening ? 'stop' : 'mic'}
      label={t(isListening ? 'dictation.stop' : 'dictation.start')}
      onPress={toggleListening}
      {...(isCompact ? compactProps : filledProps)}
    />
  );
};

const styles = StyleSheet.create({
  listening: { backgroundColor: colors.danger },
});

export default DictationButton;
