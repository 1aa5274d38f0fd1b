import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { colors } from '../../theme';
import AppText from '../AppText';
import BottomSheet from '../BottomSheet';
import Field from '../Field';
import FindingCounts from '../findings/FindingCounts';
import IconLabel from '../IconLabel';
import DetailHeading from './DetailHeading';
import DetailLink from './DetailLink';
import MemberRows from './MemberRows';

/** The project's facts. A sheet holds its full description and its members. */
const ProjectHeading = ({ project, findingCounts }) => {
  const { t } = useTranslation('projects');
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  const { name, status, client, description, memberIds } = project;
  const memberCountText = t('detail.memberCount', { count: memberIds.length });

  const showSheet = () => setIsSheetVisible(true);

  return (
    <>
      <DetailHeading
        title={name}
        status={status}
        description={description}
        onDescriptionPress={showSheet}
      >
        {client ? <IconLabel icon="business-outline" label={client} /> : null}
        <DetailLink icon="people-outline" label={memberCountText} onPress={showSheet} />
        <FindingCounts {...findingCounts} />
      </DetailHeading>
      <BottomSheet isVisible={isSheetVisible} title={name} onClose={() => setIsSheetVisible(false)}>
        {description ? (
          <AppText variant="bodyLarge" color={colors.textOnTint} selectable>
            {description}
          </AppText>
        ) : null}
        <Field label={memberCountText}>
          <MemberRows userIds={memberIds} />
        </Field>
      </BottomSheet>
    </>
  );
};

export default ProjectHeading;
