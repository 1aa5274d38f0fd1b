export const DEFAULT_PAGE_SIZE = 50;

/** Makes a page of at most `limit` items from the result of a query with `LIMIT limit + 1`. */
export const createPage = (items, limit) => ({
  items: items.slice(0, limit),
  hasMore: items.length > limit,
});
