export {default as GalleryScreen} from './GalleryScreen';
export {default as NewArtworkSheet} from './NewArtworkSheet';
