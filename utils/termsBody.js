const HEADING_PREFIX = '# ';

/**
 * Splits terms text into blocks. Blank lines separate paragraphs; a `# ` line is a heading.
 *
 * @param {string} body
 * @returns {{ isHeading: boolean, text: string }[]}
 */
export const parseTermsBody = (body) =>
  body
    .replace(/^# .*$/gm, '\n$&\n')
    .split(/\n\s*\n/)
    .map((block) => block.trim())
    .filter(Boolean)
    .map((block) => {
      const isHeading = block.startsWith(HEADING_PREFIX);
      return { isHeading, text: isHeading ? block.slice(HEADING_PREFIX.length) : block };
    });
