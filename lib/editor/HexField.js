import PropTypes from 'prop-types';
import {useState} from 'react';
import {Text, TextInput, View} from 'react-native';

import {HEX_HELP, hexOf, withHex} from '../rules/color';
import {underlined} from '../ui/Field';
import {colors, type} from '../ui/theme';

const styles = {
  field: {flex: 1},
  input: {...type.mono, ...underlined, fontSize: 20, lineHeight: 24},
  invalid: {borderColor: colors.danger},
};

const HexField = ({color, onChange}) => {
  // A draft belongs to the colour that it was typed over, and goes with it.
  const [typed, setTyped] = useState(null);
  const draft = typed?.over === color ? typed : null;
  const commit = () => {
    if (!draft) return;
    const next = withHex(color, draft.text);
    if (next) onChange(next);
    else setTyped({...draft, refused: true});
  };
  return (
    <View style={styles.field}>
      <TextInput
        aria-label="Hex"
        value={draft?.text ?? hexOf(color)}
        onChangeText={(text) => setTyped({text, over: color})}
        onBlur={commit}
        autoCapitalize="characters"
        autoCorrect={false}
        spellCheck={false}
        keyboardType="ascii-capable"
        maxFontSizeMultiplier={1.2}
        selectTextOnFocus
        style={[styles.input, draft?.refused && styles.invalid]}
      />
      {draft?.refused && (
        <Text role="alert" style={type.error}>
          {HEX_HELP}
        </Text>
      )}
    </View>
  );
};

HexField.propTypes = {
  color: PropTypes.object.isRequired,
  onChange: PropTypes.func.isRequired,
};

export default HexField;
