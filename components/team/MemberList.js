import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import useSession from '../../hooks/useSession';
import { spacing } from '../../theme';
import { matchesSearch } from '../../utils/search';
import Banner from '../Banner';
import Button from '../Button';
import Chip from '../Chip';
import ChipRow from '../ChipRow';
import EmptyState from '../EmptyState';
import RowGroup from '../RowGroup';
import SearchField from '../SearchField';
import MemberRow from './MemberRow';

const STATUSES_BY_FILTER = {
  all: ['active', 'invited'],
  active: ['active'],
  invited: ['invited'],
  removed: ['removed'],
};

const MemberList = ({ members }) => {
  const { t } = useTranslation('team');
  const navigation = useNavigation();
  const { user } = useSession();
  const [searchText, setSearchText] = useState('');
  const [selectedFilter, setSelectedFilter] = useState('all');

  const filterMembers = (filter) =>
    members.filter(
      ({ status, name, email, profile }) =>
        STATUSES_BY_FILTER[filter].includes(status) &&
        matchesSearch(searchText, [name, email, profile?.name]),
    );
  const visibleMembers = filterMembers(selectedFilter);

  const resetMemberFilters = () => {
    setSearchText('');
    setSelectedFilter('all');
  };

  return (
    <>
      <View style={styles.filters}>
        <SearchField label={t('members.search')} value={searchText} onChangeText={setSearchText} />
        <ChipRow role="radiogroup" aria-label={t('members.status')}>
          {Object.keys(STATUSES_BY_FILTER).map((filter) => (
            <Chip
              key={filter}
              role="radio"
              label={t(`members.filters.${filter}`, { total: filterMembers(filter).length })}
              isSelected={filter === selectedFilter}
              onPress={() => setSelectedFilter(filter)}
            />
          ))}
        </ChipRow>
      </View>
      {visibleMembers.length > 0 ? (
        <RowGroup>
          {visibleMembers.map((member) => (
            <MemberRow
              key={member.id}
              member={member}
              isCurrentUser={member.userId === user.id}
              onPress={() => navigation.navigate('MemberDetail', { memberId: member.id })}
            />
          ))}
        </RowGroup>
      ) : (
        <EmptyState
          icon="search-outline"
          title={t('members.noMatchTitle')}
          message={t('members.noMatchMessage')}
        >
          <Button variant="secondary" label={t('members.showAll')} onPress={resetMemberFilters} />
        </EmptyState>
      )}
      {members.length === 1 && visibleMembers.length === 1 && (
        <Banner
          tone="primary"
          icon="people-outline"
          title={t('members.onlyMemberTitle')}
          message={t('members.onlyMemberMessage')}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  filters: { gap: spacing.xs, marginBottom: -spacing.sm },
});

export default MemberList;
