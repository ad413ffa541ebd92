import PropTypes from 'prop-types';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import Chip from './Chip';
import {MARGIN, colors} from './theme';
import {useSize} from './use-size';

const styles = {
  screen: {flex: 1, backgroundColor: colors.desk, overflow: 'hidden'},
  close: {position: 'absolute'},
};

/** A screen for looking at, with only a Close. `children` is a function of its size. */
const FullScreen = ({onClose, children}) => {
  const {top, right} = useSafeAreaInsets();
  const [size, onLayout] = useSize();
  return (
    <View style={styles.screen} onLayout={onLayout}>
      {size && children(size)}
      <Chip
        name="Close"
        glyph="close"
        style={[styles.close, {top: top + MARGIN, right: right + MARGIN}]}
        onPress={onClose}
      />
    </View>
  );
};

FullScreen.propTypes = {
  onClose: PropTypes.func.isRequired,
  children: PropTypes.func.isRequired,
};

export default FullScreen;
