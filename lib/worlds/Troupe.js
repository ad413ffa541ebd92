import {Group} from '@shopify/react-native-skia';
import PropTypes from 'prop-types';
import {useDerivedValue} from 'react-native-reanimated';

import NearestImage from '../paint/NearestImage';
import {useSkiaImage} from '../paint/use-skia-image';
import {poseAt} from '../rules/motion';

// An actor's longer side, as a share of the screen's shorter one.
const ACTOR_SHARE = 0.17;

const Actor = ({image, clock, templateKey, speed, actor, screen}) => {
  const pose = useDerivedValue(() =>
    poseAt(templateKey, clock.value * speed, actor, screen),
  );
  const opacity = useDerivedValue(() => pose.value.opacity);
  // On whole device pixels, so that every cell keeps the same size.
  const transform = useDerivedValue(() => {
    const {x, y, facing} = pose.value;
    const snap = (points) =>
      Math.round(points * screen.density) / screen.density;
    return [
      {translateX: snap(x - (facing * actor.width) / 2)},
      {translateY: snap(y - actor.height / 2)},
      {scaleX: facing},
    ];
  });
  return (
    <Group transform={transform} opacity={opacity}>
      <NearestImage
        image={image}
        x={0}
        y={0}
        width={actor.width}
        height={actor.height}
      />
    </Group>
  );
};

const shared = {
  clock: PropTypes.object.isRequired,
  templateKey: PropTypes.string.isRequired,
  speed: PropTypes.number.isRequired,
  screen: PropTypes.object.isRequired,
};

Actor.propTypes = {
  ...shared,
  image: PropTypes.object.isRequired,
  actor: PropTypes.object.isRequired,
};

/** All the actors of one role, drawn from one image. */
const Troupe = ({bitmap, count, screen, ...rest}) => {
  const image = useSkiaImage(bitmap);
  const wanted =
    ACTOR_SHARE * Math.min(screen.width, screen.height) * screen.density;
  const cell =
    Math.max(1, Math.round(wanted / Math.max(bitmap.width, bitmap.height))) /
    screen.density;
  return Array.from({length: count}, (_, index) => (
    <Actor
      key={index}
      image={image}
      screen={screen}
      actor={{
        index,
        count,
        width: bitmap.width * cell,
        height: bitmap.height * cell,
      }}
      {...rest}
    />
  ));
};

Troupe.propTypes = {
  ...shared,
  bitmap: PropTypes.object.isRequired,
  count: PropTypes.number.isRequired,
};

export default Troupe;
