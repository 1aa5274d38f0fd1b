import { useTranslation } from 'react-i18next';

import Button from '../../components/Button';
import Header from '../../components/Header';
import ResourceView from '../../components/menu/ResourceView';
import Screen from '../../components/Screen';
import AcceptanceList from '../../components/team/AcceptanceList';
import useTermsAcceptances from '../../hooks/useTermsAcceptances';
import useTermsDraft from '../../hooks/useTermsDraft';
import { suggestNextVersion } from '../../utils/teamFields';
import { selectTermsText } from '../../utils/termsTranslation';

const TermsAcceptancesScreen = ({ navigation }) => {
  const { t } = useTranslation('team');
  const resource = useTermsAcceptances();
  const { draft, isLoading: isDraftLoading } = useTermsDraft();

  const terms = resource.data?.terms;

  const openEditor = () =>
    navigation.navigate('TermsEditor', {
      initialTexts: draft ?? {
        version: suggestNextVersion(terms.version),
        body: selectTermsText(terms).body,
      },
    });

  return (
    <Screen
      header={<Header title={t('terms.title')} onBack={navigation.goBack} />}
      actions={
        terms &&
        !isDraftLoading && (
          <Button
            icon="create-outline"
            label={t(draft ? 'terms.continueDraft' : 'terms.write')}
            onPress={openEditor}
          />
        )
      }
    >
      <ResourceView resource={resource} renderData={(data) => <AcceptanceList {...data} />} />
    </Screen>
  );
};

export default TermsAcceptancesScreen;
