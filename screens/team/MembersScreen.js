import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../components/Button';
import Header from '../../components/Header';
import ResourceView from '../../components/menu/ResourceView';
import Screen from '../../components/Screen';
import SegmentedTabs from '../../components/SegmentedTabs';
import MemberList from '../../components/team/MemberList';
import ProfileList from '../../components/team/ProfileList';
import useMembers from '../../hooks/useMembers';
import useTeam from '../../hooks/useTeam';

const TABS = {
  members: {
    icon: 'person-add-outline',
    routeName: 'Invite',
    renderList: ({ members }) => <MemberList members={members} />,
  },
  profiles: {
    icon: 'add',
    routeName: 'ProfileForm',
    renderList: ({ profiles }) => <ProfileList profiles={profiles} />,
  },
};

const MembersScreen = ({ navigation }) => {
  const { t } = useTranslation('team');
  // A synced change, such as an invitee joining, reloads the list.
  const syncedMembers = useMembers();
  const team = useTeam([syncedMembers]);
  const [tabName, setTabName] = useState('members');

  const { icon, routeName, renderList } = TABS[tabName];

  return (
    <Screen
      header={<Header title={t('shortTitle')} onBack={navigation.goBack} />}
      actionsFollowKeyboard={false}
      actions={
        <Button
          icon={icon}
          label={t(`tabs.${tabName}.action`)}
          onPress={() => navigation.navigate(routeName)}
        />
      }
    >
      <SegmentedTabs
        tabs={Object.keys(TABS).map((value) => ({ value, label: t(`tabs.${value}.label`) }))}
        value={tabName}
        onChange={setTabName}
      />
      <ResourceView key={tabName} resource={team} renderData={renderList} />
    </Screen>
  );
};

export default MembersScreen;
