/* A scene's record is written last and removed first, so none is half there. */

export const duplicateScene = async (store, {scene, roles}, {id, name}) => {
  for (const role of roles) await store.put('role', {...role, sceneId: id});
  await store.put('scene', {...scene, id, name, builtIn: false});
};

export const resetScene = async (store, {scene, roles}) => {
  await store.put('scene', {...scene, backgroundArtworkId: null});
  for (const role of roles) await store.remove('role', role);
};

export const deleteScene = async (store, {scene, roles}) => {
  await store.remove('scene', scene);
  for (const role of roles) await store.remove('role', role);
};
