/** Returns the report's `status`, or `incomplete` for one that finished with warnings. */
export const getDisplayStatus = ({ status, warnings }) =>
  status === 'done' && warnings.length > 0 ? 'incomplete' : status;
