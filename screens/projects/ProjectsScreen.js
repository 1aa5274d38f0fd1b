import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Banner from '../../components/Banner';
import Button from '../../components/Button';
import CardList from '../../components/CardList';
import EmptyState from '../../components/EmptyState';
import Hero from '../../components/Hero';
import HeroScreen from '../../components/HeroScreen';
import OfflineBanner from '../../components/OfflineBanner';
import NoProjectsState from '../../components/projects/NoProjectsState';
import ProjectCard from '../../components/projects/ProjectCard';
import RecentEventCard from '../../components/projects/RecentEventCard';
import UnsentButton from '../../components/projects/UnsentButton';
import SearchField from '../../components/SearchField';
import usePermissions from '../../hooks/usePermissions';
import useProjectList from '../../hooks/useProjectList';
import useSession from '../../hooks/useSession';
import { colors, spacing } from '../../theme';
import { createDraftParams } from '../../utils/draftParams';
import { joinDetails } from '../../utils/formatList';

const ProjectsScreen = ({ navigation }) => {
  const { t } = useTranslation('projects');
  const { organization } = useSession();
  const { isAllowed } = usePermissions();
  const [searchText, setSearchText] = useState('');
  const query = useProjectList(searchText);

  const { projects, recentEvent, drafts = [], isFiltered } = query.data ?? {};
  const [latestDraft] = drafts;

  const header = (
    <>
      <Hero
        eyebrow={organization?.name}
        title={t('title')}
        right={<UnsentButton />}
        card={recentEvent && <RecentEventCard event={recentEvent} />}
      />
      <View style={styles.controls}>
        <OfflineBanner isFullWidth={false} />
        {latestDraft && (
          <Banner
            tone="primary"
            icon="create-outline"
            title={t('draft.title', { count: drafts.length })}
            message={joinDetails([latestDraft.fields.title, latestDraft.eventTitle])}
            actionLabel={t('draft.resume')}
            onAction={() => navigation.navigate('EvidenceEditor', createDraftParams(latestDraft))}
          />
        )}
        {(projects?.length > 0 || isFiltered) && (
          <View style={styles.searchRow}>
            <SearchField
              label={t('search')}
              value={searchText}
              onChangeText={setSearchText}
              style={styles.searchField}
            />
            {isAllowed('project.create') && !searchText && (
              <Button
                isCompact
                variant="secondary"
                icon="add"
                label={t('create')}
                onPress={() => navigation.navigate('ProjectForm')}
                style={styles.newProjectButton}
              />
            )}
          </View>
        )}
      </View>
    </>
  );

  return (
    <HeroScreen>
      <CardList
        query={query}
        items={projects}
        header={header}
        spinnerColor={colors.onPrimary}
        renderCard={(project) => (
          <ProjectCard
            project={project}
            onPress={() => navigation.navigate('ProjectDetail', { projectId: project.id })}
          />
        )}
        emptyState={
          isFiltered ? (
            <EmptyState
              icon="search-outline"
              title={t('noMatch.title')}
              message={t('noMatch.message')}
            />
          ) : (
            <NoProjectsState />
          )
        }
      />
    </HeroScreen>
  );
};

const styles = StyleSheet.create({
  controls: {
    gap: spacing.md,
    paddingTop: spacing.lg,
    paddingBottom: spacing.md / 2,
    paddingHorizontal: spacing.gutter,
  },
  searchRow: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  searchField: { flexGrow: 100, flexBasis: 130 },
  // It grows noticeably only when it wraps onto its own row.
  newProjectButton: { flexGrow: 1 },
});

export default ProjectsScreen;
