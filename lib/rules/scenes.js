export const ROLE_COUNT = {min: 1, max: 12};
export const ROLE_SPEED = {min: 0.5, max: 2};

/** The motion templates, each with its actor roles and their starting counts. */
export const TEMPLATES = {
  sea: {name: 'Sea', roles: {jellyfish: {name: 'Jellyfish', count: 6}}},
  pond: {name: 'Pond', roles: {koi: {name: 'Koi', count: 6}}},
  space: {name: 'Space', roles: {rocket: {name: 'Rocket', count: 1}}},
  ghosts: {name: 'Ghosts', roles: {ghost: {name: 'Ghost', count: 5}}},
  aquarium: {name: 'Aquarium', roles: {fish: {name: 'Fish', count: 8}}},
};

/** The built-in scenes. One is stored only once it has been changed. */
export const BUILT_IN_SCENES = Object.entries(TEMPLATES).map(
  ([templateKey, {name}], index) => ({
    id: `00000000-0000-4000-8000-00000000000${index + 1}`,
    templateKey,
    name,
    builtIn: true,
    backgroundArtworkId: null,
  }),
);

/** The built-in scenes as they now are, then the user's own by name. */
export const listScenes = (stored) => [
  ...BUILT_IN_SCENES.map(
    (scene) => stored.find(({id}) => id === scene.id) ?? scene,
  ),
  ...stored
    .filter(({builtIn}) => !builtIn)
    .sort((a, b) => a.name.localeCompare(b.name)),
];

/** A scene's roles, with the template's own where none is stored. */
export const listRoles = (scene, stored) =>
  Object.entries(TEMPLATES[scene.templateKey].roles).map(
    ([roleKey, {count}]) =>
      stored.find(
        (role) => role.sceneId === scene.id && role.roleKey === roleKey,
      ) ?? {
        sceneId: scene.id,
        roleKey,
        artworkId: null,
        count,
        speed: 1,
      },
  );

export const roleName = (scene, {roleKey}) =>
  TEMPLATES[scene.templateKey].roles[roleKey]?.name;
