/** Joins the non-empty `parts` into one line: "No. 13 · Drainage · 10:31". */
export const joinDetails = (parts) => parts.filter(Boolean).join(' · ');
