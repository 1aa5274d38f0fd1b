import { useState } from 'react';

import { listLanguageTags, selectDefaultLanguageTag } from '../services/capture/dictation';
import { showErrorToast } from '../utils/toast';
import useAdapters from './useAdapters';
import useLocalQuery from './useLocalQuery';
import useWorkspace from './useWorkspace';

const CACHE_KEY = 'dictationLanguageTag';

/** The language that the user dictates in, which defaults to the device's. */
const useDictationLanguage = () => {
  const { deviceInfo } = useAdapters();
  const { cache } = useWorkspace();
  const { data: storedTag } = useLocalQuery((workspace) => workspace.cache.getValue(CACHE_KEY), []);
  // The stored tag follows a selection only after the write and the query's next run.
  const [selectedTag, setSelectedTag] = useState(null);
  const defaultTag = selectDefaultLanguageTag(deviceInfo.getLanguageTag());

  return {
    languageTag: selectedTag ?? storedTag ?? defaultTag,
    languageTags: listLanguageTags(defaultTag),
    setLanguageTag: (languageTag) => {
      setSelectedTag(languageTag);
      return cache.setValue(CACHE_KEY, languageTag).catch(showErrorToast);
    },
  };
};

export default useDictationLanguage;
