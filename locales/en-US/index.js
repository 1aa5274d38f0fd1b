import common from './common.json';

// Only the date and time formats differ from en/.
export default { common };
