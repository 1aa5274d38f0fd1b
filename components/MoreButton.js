import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import ActionSheet from './ActionSheet';
import IconButton from './IconButton';

/** Opens an ActionSheet with `actions`. Renders nothing when every entry is falsy. */
const MoreButton = ({ title, actions, ...buttonProps }) => {
  const { t } = useTranslation('common');
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  if (!actions.some(Boolean)) return null;

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('actions.more')}
        onPress={() => setIsSheetVisible(true)}
        {...buttonProps}
      />
      <ActionSheet
        isVisible={isSheetVisible}
        title={title}
        actions={actions}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
};

export default MoreButton;
