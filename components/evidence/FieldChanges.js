import Field from '../Field';
import TextComparison from './TextComparison';

/** One labelled comparison per entry of `changes` (see listFieldChanges). */
const FieldChanges = ({ changes, hasFieldLabels = true, beforeLabel, afterLabel }) =>
  changes.map(({ fieldName, label, before, after }) => (
    <Field key={fieldName} label={hasFieldLabels ? label : null}>
      <TextComparison
        before={before}
        after={after}
        beforeLabel={beforeLabel}
        afterLabel={afterLabel}
      />
    </Field>
  ));

export default FieldChanges;
