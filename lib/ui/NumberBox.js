import PropTypes from 'prop-types';
import {useState} from 'react';
import {TextInput} from 'react-native';

import {TOUCH_TARGET, type} from './theme';

const styles = {
  box: {
    ...type.mono,
    fontSize: 15,
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    textAlign: 'right',
  },
};

/** A slider's value, which can also be typed exactly. */
const NumberBox = ({name, value, onChange}) => {
  const [draft, setDraft] = useState(null);
  const commit = () => {
    const text = draft?.trim().replace(',', '.');
    if (/^\d*\.?\d+$/.test(text)) onChange(Number(text));
    setDraft(null);
  };
  return (
    <TextInput
      aria-label={name}
      value={draft ?? String(value)}
      onChangeText={setDraft}
      onBlur={commit}
      inputMode="decimal"
      maxFontSizeMultiplier={1.2}
      selectTextOnFocus
      style={styles.box}
    />
  );
};

NumberBox.propTypes = {
  name: PropTypes.string.isRequired,
  value: PropTypes.number.isRequired,
  onChange: PropTypes.func.isRequired,
};

export default NumberBox;
