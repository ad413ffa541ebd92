export {default as ExportSheet} from './ExportSheet';
