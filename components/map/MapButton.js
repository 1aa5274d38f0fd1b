import { colors } from '../../theme';
import IconButton from '../IconButton';

const MapButton = (buttonProps) => (
  <IconButton variant="floating" color={colors.primary} {...buttonProps} />
);

export default MapButton;
