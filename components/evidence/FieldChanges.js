import Field from '../Field';
import TextComparison from './TextComparison';

/** One comparison per entry of `changes` (see listFieldChanges). A conflict names each field. */
const FieldChanges = ({ changes, ...comparisonProps }) =>
  changes.map(({ fieldName, label, before, after }) => (
    <Field key={fieldName} label={comparisonProps.isConflict ? label : null}>
      <TextComparison before={before} after={after} {...comparisonProps} />
    </Field>
  ));

export default FieldChanges;
