import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions } from 'react-native';

import useAdapters from '../../hooks/useAdapters';
import useReportError from '../../hooks/useReportError';
import { extractTranscriptTail, getLanguageName } from '../../services/capture/dictation';
import { showToast } from '../../utils/toast';
import AppText from '../AppText';
import PickerSheet from '../PickerSheet';
import Notice from './Notice';

// The status is pinned above Save, which must stay on screen at large font sizes.
const MAX_HEIGHT_RATIO = 0.5;

/** The live transcript while listening, or why the last session failed, with the language choice. */
const DictationStatus = ({ dictation, language }) => {
  const { t } = useTranslation('evidence');
  const { height: windowHeight } = useWindowDimensions();
  const { speech } = useAdapters();
  const reportError = useReportError();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const { isListening, partialTranscript, problem } = dictation;
  const languageName = getLanguageName(language.languageTag);

  const startDownload = () => {
    dictation.dismissProblem();
    showToast(t('dictation.downloadStarted', { language: languageName }), 'info');
    // From Android 14, this can stay pending until the download ends.
    speech.downloadModel(language.languageTag).catch((error) => {
      reportError(error);
      showToast(t('dictation.downloadFailed'), 'error');
    });
  };

  const languageAction = {
    icon: 'language',
    label: languageName,
    accessibilityLabel: t('dictation.languageLabel', { language: languageName }),
    onPress: () => {
      dictation.finishListening();
      setIsPickerVisible(true);
    },
  };

  const downloadAction = problem === 'missingModel' &&
    speech.canDownloadModel() && {
      label: t('dictation.download'),
      onPress: startDownload,
    };

  const stopAction = {
    icon: 'stop',
    label: t('dictation.stopShort'),
    onPress: dictation.toggleListening,
  };
  const closeAction = { label: t('dictation.dismiss'), onPress: dictation.dismissProblem };

  const handleLanguageChange = (languageTag) => {
    dictation.dismissProblem();
    language.setLanguageTag(languageTag);
  };

  return (
    <>
      {(isListening || problem) && (
        <ScrollView style={{ width: '100%', maxHeight: windowHeight * MAX_HEIGHT_RATIO }}>
          {isListening && (
            <Notice
              tone="primary"
              icon="mic"
              title={t('dictation.listening')}
              actions={[languageAction, stopAction]}
            >
              {partialTranscript ? (
                <AppText variant="bodyLarge">{extractTranscriptTail(partialTranscript)}</AppText>
              ) : null}
            </Notice>
          )}
          {problem && (
            <Notice
              tone="warning"
              icon="mic-off"
              message={t(`dictation.problems.${problem}`, {
                language: languageName,
                context: speech.canDownloadModel() ? undefined : 'manual',
              })}
              actions={[languageAction, downloadAction, closeAction]}
            />
          )}
        </ScrollView>
      )}
      <PickerSheet
        isVisible={isPickerVisible}
        title={t('dictation.language')}
        options={language.languageTags.map((tag) => ({ value: tag, label: getLanguageName(tag) }))}
        value={language.languageTag}
        onChange={handleLanguageChange}
        onClose={() => setIsPickerVisible(false)}
      />
    </>
  );
};

export default DictationStatus;
