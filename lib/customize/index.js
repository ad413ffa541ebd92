export {default as CustomizeScreen} from './CustomizeScreen';
