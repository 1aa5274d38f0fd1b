import { useTranslation } from 'react-i18next';

import MarkupEditor from '../../components/markup/MarkupEditor';
import PendingScreen from '../../components/PendingScreen';
import useMarkupPhoto from '../../hooks/useMarkupPhoto';

/** Params: `photoId`, and `evidenceId` for a saved record's photo or `draftId` for a draft's. */
const MarkupScreen = ({ navigation, route }) => {
  const { t } = useTranslation('markup');
  const { query, photo, saveMarkup } = useMarkupPhoto(route.params);

  if (!photo) {
    return <PendingScreen query={query} title={t('title')} missingTitle={t('missingTitle')} />;
  }
  return <MarkupEditor photo={photo} onSave={saveMarkup} onClose={() => navigation.goBack()} />;
};

export default MarkupScreen;
