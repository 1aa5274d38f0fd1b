import { StyleSheet, Switch, View } from 'react-native';

import { colors } from '../theme';
import Row from './Row';

/** A Row that is a switch as a whole, so the target is the full row. */
const ToggleRow = ({ isOn, onChange, isDisabled, ...rowProps }) => (
  <Row
    role="switch"
    aria-checked={isOn}
    isDisabled={isDisabled}
    onPress={() => onChange(!isOn)}
    right={
      <View aria-hidden style={styles.indicator}>
        <Switch
          value={isOn}
          disabled={isDisabled}
          trackColor={{ false: colors.outline, true: colors.primary }}
          thumbColor={colors.card}
          activeThumbColor={colors.card}
        />
      </View>
    }
    {...rowProps}
  />
);

const styles = StyleSheet.create({
  indicator: { pointerEvents: 'none' },
});

export default ToggleRow;
