import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../theme';
import Card from './Card';
import Field from './Field';

/** Rows in one card, separated by dividers, with an optional `title` and `footer`. */
const RowGroup = ({ title, footer, style, children }) => (
  <Field label={title} hint={footer} style={style}>
    <Card style={styles.card}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <View style={styles.divider} />}
          {row}
        </Fragment>
      ))}
    </Card>
  </Field>
);

const styles = StyleSheet.create({
  card: { padding: 0 },
  divider: { height: 1, marginHorizontal: spacing.lg, backgroundColor: colors.fill },
});

export default RowGroup;
