export {default as ImportSheet} from './ImportSheet';
