import PropTypes from 'prop-types';
import {View} from 'react-native';

import {colors} from './theme';

const styles = {
  plate: {
    backgroundColor: colors.desk,
    borderRadius: 3,
    paddingHorizontal: 8,
    paddingVertical: 2,
    flexShrink: 1,
  },
};

/** Backs text with the desk's colour, which shows only over art. */
const Plate = ({style, ...rest}) => (
  <View style={[styles.plate, style]} {...rest} />
);

Plate.propTypes = {
  style: PropTypes.any,
};

export default Plate;
