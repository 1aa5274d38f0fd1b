/** Returns `values` with `value` added, or removed if it was present. */
export const toggleValue = (values, value) =>
  values.includes(value) ? values.filter((other) => other !== value) : [...values, value];
