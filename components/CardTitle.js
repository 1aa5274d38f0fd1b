import useLayoutSpace from '../hooks/useLayoutSpace';
import AppText from './AppText';

/** The title of a list card. A narrow layout allows a third line before the ellipsis. */
const CardTitle = (textProps) => {
  const { isNarrow } = useLayoutSpace();

  return <AppText variant="title" numberOfLines={isNarrow ? 3 : 2} {...textProps} />;
};

export default CardTitle;
