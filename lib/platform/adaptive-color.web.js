// react-native-web hands a colour to CSS untouched only if it is a var().
export const adaptiveColor = (light, dark) =>
  `var(--unset, light-dark(${light}, ${dark}))`;
