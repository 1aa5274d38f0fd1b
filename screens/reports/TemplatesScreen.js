import { useTranslation } from 'react-i18next';

import Button from '../../components/Button';
import Header from '../../components/Header';
import NotPermittedState from '../../components/NotPermittedState';
import ServerCardList from '../../components/reports/ServerCardList';
import TemplateCard from '../../components/reports/TemplateCard';
import Screen from '../../components/Screen';
import usePermissions from '../../hooks/usePermissions';
import useTemplateActions from '../../hooks/useTemplateActions';
import useTemplates from '../../hooks/useTemplates';

const TemplatesScreen = ({ navigation }) => {
  const { t } = useTranslation('reports');
  const canManage = usePermissions().holdsPermission('template.manage');
  const resource = useTemplates();
  const { duplicateTemplate, deleteTemplate } = useTemplateActions(resource.reload);
  const templates = resource.data;

  return (
    <Screen
      header={<Header title={t('templates.title')} onBack={navigation.goBack} />}
      actions={
        canManage && (
          <Button
            icon="add"
            label={t('templates.create')}
            onPress={() => navigation.navigate('TemplateForm')}
          />
        )
      }
    >
      {canManage ? (
        <ServerCardList
          resource={resource}
          items={templates}
          offlineMessage={t('templates.offline')}
          renderCard={(template) => (
            <TemplateCard
              template={template}
              isDefault={template.id === templates[0].id}
              canDelete={templates.length > 1}
              onEdit={() => navigation.navigate('TemplateForm', { template })}
              onDuplicate={() => duplicateTemplate(template.id)}
              onDelete={() => deleteTemplate(template.id)}
            />
          )}
        />
      ) : (
        <NotPermittedState />
      )}
    </Screen>
  );
};

export default TemplatesScreen;
