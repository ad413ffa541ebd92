import {Image} from '@shopify/react-native-skia';

import {NEAREST} from './image';

/** A Skia image stretched over its rectangle, with no pixel blended. */
const NearestImage = (props) => (
  <Image fit="fill" sampling={NEAREST} antiAlias={false} {...props} />
);

export default NearestImage;
