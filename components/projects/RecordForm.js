import { useNavigation } from '@react-navigation/native';

import { colors } from '../../theme';
import Button from '../Button';
import ConfirmSheet from '../ConfirmSheet';
import FormScrollView from '../FormScrollView';
import Header from '../Header';
import Screen from '../Screen';

/** The frame around the fields of a `form` from useRecordForm. */
const RecordForm = ({ form, title, submitLabel, children }) => {
  const navigation = useNavigation();

  return (
    <Screen
      backgroundColor={colors.card}
      header={<Header title={title} onClose={navigation.goBack} />}
      actions={<Button label={submitLabel} isLoading={form.isSaving} onPress={form.submit} />}
    >
      <FormScrollView>{children}</FormScrollView>
      <ConfirmSheet {...form.discardSheetProps} />
    </Screen>
  );
};

export default RecordForm;
