import { useTranslation } from 'react-i18next';

import Hero from '../../components/Hero';
import HeroButton from '../../components/HeroButton';
import HeroScreen from '../../components/HeroScreen';
import ReportList from '../../components/reports/ReportList';
import usePermissions from '../../hooks/usePermissions';
import useSession from '../../hooks/useSession';
import { colors } from '../../theme';

const ReportsScreen = ({ navigation }) => {
  const { t } = useTranslation('reports');
  const { organization } = useSession();
  const { holdsPermission } = usePermissions();

  const templatesButton = holdsPermission('template.manage') && (
    <HeroButton
      icon="color-palette-outline"
      label={t('templates.shortTitle')}
      aria-label={t('templates.title')}
      onPress={() => navigation.navigate('Templates')}
    />
  );

  return (
    <HeroScreen>
      <ReportList
        header={
          <Hero eyebrow={organization?.name} title={t('list.title')} right={templatesButton} />
        }
        spinnerColor={colors.onPrimary}
      />
    </HeroScreen>
  );
};

export default ReportsScreen;
