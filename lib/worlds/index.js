export {default as PlayerScreen} from './PlayerScreen';
export {default as SceneEditorScreen} from './SceneEditorScreen';
export {default as WorldsScreen} from './WorldsScreen';
